export default {
    title: "Product",
    count_one: "{{count}} product",
    count_other: "{{count}} products",
    empty: "No products yet",
    checkAgain: "Check again",
    price: "NT${{amount}}",
    released: "Released {{month}}",
    quoteOpen: "“",
    quoteClose: "”",
    comment: "In the host's words",
    removed: "This product is no longer listed",
    browse: "Browse products",
};
