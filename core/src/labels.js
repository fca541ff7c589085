// The app shows and searches these names, and the importer reads them.

/** The Chinese names are the official ones, as addresses and the map outlines spell them. */
export const COUNTY_LABELS = {
    taipei: { en: "Taipei", zh: "臺北市" },
    new_taipei: { en: "New Taipei", zh: "新北市" },
    keelung: { en: "Keelung", zh: "基隆市" },
    taoyuan: { en: "Taoyuan", zh: "桃園市" },
    hsinchu_city: { en: "Hsinchu City", zh: "新竹市" },
    hsinchu_county: { en: "Hsinchu County", zh: "新竹縣" },
    miaoli: { en: "Miaoli", zh: "苗栗縣" },
    taichung: { en: "Taichung", zh: "臺中市" },
    changhua: { en: "Changhua", zh: "彰化縣" },
    nantou: { en: "Nantou", zh: "南投縣" },
    yunlin: { en: "Yunlin", zh: "雲林縣" },
    chiayi_city: { en: "Chiayi City", zh: "嘉義市" },
    chiayi_county: { en: "Chiayi County", zh: "嘉義縣" },
    tainan: { en: "Tainan", zh: "臺南市" },
    kaohsiung: { en: "Kaohsiung", zh: "高雄市" },
    pingtung: { en: "Pingtung", zh: "屏東縣" },
    yilan: { en: "Yilan", zh: "宜蘭縣" },
    hualien: { en: "Hualien", zh: "花蓮縣" },
    taitung: { en: "Taitung", zh: "臺東縣" },
    penghu: { en: "Penghu", zh: "澎湖縣" },
    kinmen: { en: "Kinmen", zh: "金門縣" },
    lienchiang: { en: "Matsu", zh: "連江縣" },
};

/** By `cuisine`. */
export const CUISINE_LABELS = {
    street_food: { en: "Street food", zh: "小吃" },
    noodles: { en: "Noodles", zh: "麵食" },
    beef_noodles: { en: "Beef noodles", zh: "牛肉麵" },
    rice: { en: "Rice dishes", zh: "飯類" },
    ramen: { en: "Ramen", zh: "拉麵" },
    breakfast: { en: "Breakfast", zh: "早餐" },
    taiwanese: { en: "Taiwanese", zh: "台菜" },
    chinese: { en: "Chinese", zh: "中式料理" },
    hakka: { en: "Hakka", zh: "客家菜" },
    indigenous: { en: "Indigenous", zh: "原住民料理" },
    japanese: { en: "Japanese", zh: "日式料理" },
    korean: { en: "Korean", zh: "韓式料理" },
    southeast_asian: { en: "Southeast Asian", zh: "東南亞料理" },
    western: { en: "Western", zh: "西式料理" },
    hot_pot: { en: "Hot pot", zh: "火鍋" },
    barbecue: { en: "Barbecue", zh: "燒烤" },
    seafood: { en: "Seafood", zh: "海鮮" },
    vegetarian: { en: "Vegetarian", zh: "素食" },
    cafe: { en: "Café", zh: "咖啡廳" },
    dessert: { en: "Dessert", zh: "甜點" },
    bakery: { en: "Bakery", zh: "烘焙" },
    bar: { en: "Bar", zh: "酒吧" },
    other: { en: "Other", zh: "其他" },
};

/** By the `category` of an award entry. */
export const CATEGORY_LABELS = {
    snack: { en: "Snack", zh: "小吃" },
    fine_dining: { en: "Fine dining", zh: "精緻餐飲" },
    dessert: { en: "Dessert", zh: "甜點" },
    bowl: { en: "Bowl", zh: "一碗料理" },
    other: { en: "Other", zh: "其他" },
};

/** By the `chain` of a product. */
export const CHAIN_LABELS = {
    seven: { en: "7-Eleven", zh: "7-ELEVEN" },
    family: { en: "FamilyMart", zh: "全家" },
    pxmart: { en: "PX Mart", zh: "全聯" },
    costco: { en: "Costco", zh: "好市多" },
    carrefour: { en: "Carrefour", zh: "家樂福" },
    hilife: { en: "Hi-Life", zh: "萊爾富" },
    okmart: { en: "OK Mart", zh: "OK超商" },
};
