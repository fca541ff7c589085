export default {
    jobTooLarge: "這份名單需要的記憶體或時間超過伺服器的上限，請分成幾份",
    alreadyUndone: "這次匯入已經復原過了",
    noSuchImport: "找不到這次匯入",

    fieldMissing: "缺少{{field}}。",
    fieldNotAccepted: "{{field}}「{{value}}」無法使用：{{reason}}。",
    priceMissing: "缺少價位。請填寫價位欄，或替沒有價位的列指定一個（--price）。",
    channelMissing: "缺少頻道。請填寫頻道欄，或替沒有頻道的列指定一個（--channel）。",
    rowYearMissing: "缺少年份。請填上年份，或替整份檔案指定（--year）。",

    placeCandidate: "位於「{{where}}」的「{{name}}」（{{placeId}}）",
    moreCandidates: "以及另外 {{count}} 個",
    noSpotNoPlace: "缺少座標，而且從地址或店名和縣市都找不到位置。請補上緯度和經度。",
    noSpotSeveralPlaces: "缺少座標。可能是{{candidates}}。請補上正確的 placeId，或緯度和經度。",
    linkedToNone: "可能是{{candidates}}，所以沒有連結到任何一個。",
    sharesContact: "電話和門牌號碼跟{{candidates}}相同。若是同一家店，請在這一列補上它的 placeId。",
    winnerUnplaced: "還找不到位置，先列為位置未確認的得獎店家。",
    winnerUnplacedAmong: "可能是{{candidates}}，先列為位置未確認的得獎店家。",

    countyInNeither: "縣市可能是{{first}}或{{second}}，但座標不在其中任何一個。",
    countyUnknown: "座標在海上或國外。請檢查座標，或補上縣市。",
    pinInOtherCounty: "這一列寫的是{{county}}，但座標在{{actual}}。請檢查位置。",
    pinAtSea: "這一列寫的是{{county}}，但座標在海上或國外。請檢查位置。",
    movedToCounty: "位置會從{{from}}移到{{to}}。請檢查位置和縣市。",
    movedToSea: "位置會移到海上或國外。請檢查位置。",

    samePlace: "和第 {{row}} 列是同一個地點。",
    samePlaceOtherHours: "第 {{row}} 列是同一個地點但營業時間不同，已採用那一列的。",
    samePlaceInBusiness: "第 {{row}} 列是同一個地點且寫著營業中，所以沒有標為停業。",
    sameProduct: "和第 {{row}} 列是同一項商品。",
    sameProductOtherQuote: "第 {{row}} 列已有這項商品，但評語不同。請只留一列。",
    sameWinner: "和第 {{row}} 列是同一家得獎店家。",
    sameWinnerOtherCategory: "第 {{row}} 列已把它列為「{{category}}」，而一家餐廳在同一屆只能出現一次。",

    keptCurators: "保留編輯設定的內容：{{names}}。",
    keptHours: "無法確定這份營業時間比較新，所以保留原有的。請提供檔案的資料日期（--as-of）。",
    keptReadableHours: "這份營業時間無法判讀，所以保留原有的。",
    keptClosed: "無法確定這一列比停業的消息新，所以維持停業。",
    keptPublished: "維持已發布：匯入不會取消發布。",
    keptFromDraft: "餐廳已發布，而這一屆還是草稿，所以餐廳維持原樣。",

    noRecommendationMade: "這一列沒有影片連結，所以沒有建立推薦。",
    recommendationWouldShow: "餐廳已發布，使用者會立刻看到這則推薦。要加入的話，請發布這次匯入（--publish）。",
    winnerWouldShow: "這一屆已發布，使用者會立刻看到這家店。要加入的話，請發布這次匯入（--publish）。",
    severalEditions: "{{year}} 年有好幾屆：{{titles}}。請指定評鑑名稱（--guide），或加上 editionTitle 欄。",
    categoryReplaced: "原本的類別是「{{category}}」，而一家餐廳在同一屆只能出現一次。",
    categoriesWouldChange:
        "這份名單會改掉「{{edition}}」裡來自另一份名單的得獎類別（{{count}} 家，例如「{{name}}」）。若是另一個評鑑，請指定名稱（--guide）；若是要更正這一屆，請確認取代類別（--replace-categories）。",

    tooManyVanished:
        "這份檔案少了 {{count}} 個同一來源先前列出的地點。數量太多，不像是歇業，所以都沒有排入營業時間待辦。",
};
