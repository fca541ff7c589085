const label = (en, zh) => ({ en, zh });

/** What an import calls each field when it refuses, keeps or changes it. */
export const FIELD_LABELS = {
    name: label("name", "名稱"),
    nameEn: label("English name", "英文名稱"),
    address: label("address", "地址"),
    spot: label("coordinates", "座標"),
    lat: label("latitude", "緯度"),
    lng: label("longitude", "經度"),
    county: label("county", "縣市"),
    phone: label("phone", "電話"),
    hours: label("hours", "營業時間"),
    hoursUpdatedAt: label("date of the hours", "營業時間的日期"),
    closure: label("business status", "營業狀態"),
    cuisine: label("cuisine", "料理類型"),
    priceLevel: label("price level", "價位"),
    published: label("published", "發布"),
    imageUrl: label("image url", "圖片連結"),
    channel: label("channel", "頻道"),
    channelId: label("channel", "頻道"),
    videoPlatformUrl: label("channel url", "頻道連結"),
    videoTitle: label("video title", "影片標題"),
    videoUrl: label("video url", "影片連結"),
    videoDate: label("video date", "影片日期"),
    startSeconds: label("start time", "開始時間"),
    dish: label("dish", "推薦菜色"),
    year: label("year", "年份"),
    title: label("title", "標題"),
    guide: label("guide", "評鑑"),
    category: label("category", "獎項類別"),
    categoryLabel: label("category label", "自訂類別"),
    restaurantId: label("restaurant", "餐廳"),
    awardOnly: label("awards only", "僅限得獎名單"),
    chain: label("chain", "通路"),
    priceTwd: label("price", "售價"),
    releaseMonth: label("release month", "上市月份"),
    quote: label("quote", "評語"),
};

/** A field's label, or its own name where it has none. */
export const labelField = (field) => FIELD_LABELS[field] ?? label(field, field);
