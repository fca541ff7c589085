export default {
    jobTooLarge: "這份名單需要的記憶體或時間超過伺服器的上限，請分成幾份",
};
