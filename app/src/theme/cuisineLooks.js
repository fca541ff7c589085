// Node reads this file too, to draw the pictures.

/** The grounds behind the pictures. */
export const TINTS = {
    amber: { light: "#FFEFD6", dark: "#453726" },
    red: { light: "#FFE5E0", dark: "#482E2D" },
    sand: { light: "#F2EBDF", dark: "#3D3831" },
    green: { light: "#E6F5DD", dark: "#2B3D2C" },
    blue: { light: "#E0F1FD", dark: "#273A49" },
    violet: { light: "#EEE9FB", dark: "#37334D" },
};

/** For each cuisine, its picture's name among the Fluent Emoji, and a key of `TINTS`. */
export const CUISINE_LOOKS = {
    street_food: { emoji: "oden", tint: "sand" },
    noodles: { emoji: "steaming-bowl", tint: "amber" },
    beef_noodles: { emoji: "steaming-bowl", tint: "red" },
    rice: { emoji: "cooked-rice", tint: "sand" },
    ramen: { emoji: "fish-cake-with-swirl", tint: "amber" },
    breakfast: { emoji: "cooking", tint: "amber" },
    taiwanese: { emoji: "shallow-pan-of-food", tint: "amber" },
    chinese: { emoji: "dumpling", tint: "red" },
    hakka: { emoji: "teapot", tint: "green" },
    indigenous: { emoji: "roasted-sweet-potato", tint: "green" },
    japanese: { emoji: "sushi", tint: "blue" },
    korean: { emoji: "hot-pepper", tint: "sand" },
    southeast_asian: { emoji: "curry-rice", tint: "green" },
    western: { emoji: "spaghetti", tint: "violet" },
    hot_pot: { emoji: "pot-of-food", tint: "red" },
    barbecue: { emoji: "meat-on-bone", tint: "red" },
    seafood: { emoji: "shrimp", tint: "blue" },
    vegetarian: { emoji: "leafy-green", tint: "green" },
    cafe: { emoji: "hot-beverage", tint: "sand" },
    dessert: { emoji: "shaved-ice", tint: "blue" },
    bakery: { emoji: "croissant", tint: "violet" },
    bar: { emoji: "beer-mug", tint: "violet" },
    other: { emoji: "fork-and-knife-with-plate", tint: "amber" },
};
