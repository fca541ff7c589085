export default {
    link: "Wrong hours? Tell us",
    title: "What did you find?",
    note: "Note (optional)",
    noteHelp: "Then tap one below to send. Nothing about you is sent.",
    kind: {
        was_closed: "It was closed",
        was_open: "It was open",
        gone: "It has closed for good",
        moved: "It has moved",
        other_hours: "It keeps other hours",
    },
    thanks: "Thank you",
    outcome: {
        sending: "Sending…",
        sent: "Sent. A curator will check the hours.",
        waiting: "Your report is kept on this device, and will be sent when the server can be reached.",
    },
    openNearby: "Open nearby",
    nearby: "Nearby",
    noneNearby: "We know of nothing open nearby.",
};
