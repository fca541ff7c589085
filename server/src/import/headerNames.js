// The names under which people and programs write each column, best first, without case, spaces or punctuation.
// Names after a bar are vague: they count only when the file has no better column, and no other field wants them.

const weekday = (zh, en) => `週${zh} 周${zh} 星期${zh} 禮拜${zh} ${en} ${en.slice(0, 3)} | ${zh} ${en.slice(0, 2)}`;

/** The fields that hold one day's hours each, Monday first. */
export const DAY_FIELDS = {
    monday: weekday("一", "monday"),
    tuesday: `${weekday("二", "tuesday")} tues`,
    wednesday: weekday("三", "wednesday"),
    thursday: `${weekday("四", "thursday")} thur thurs`,
    friday: weekday("五", "friday"),
    saturday: weekday("六", "saturday"),
    sunday: `週天 星期天 ${weekday("日", "sunday")}`,
};

const PLACE = {
    placeId: "placeid 地點id googleplaceid",
    name: `name 店名 名稱 店家名稱 餐廳名稱 餐廳名 商店名稱 商家名稱 店鋪名稱 店舖名稱 餐飲店名稱 餐飲名稱 地點名稱 中文名稱 中文店名 市招名稱
        restaurantname storename shopname placename businessname venuename poiname displayname displaynametext
        namezh namezhtw zhname chinesename namechinese cname 名称 店家名称 餐厅名称
        | 店家 餐廳 商店 商家 restaurant shop store place venue title 標題 得獎店家 得獎餐廳 得獎者 winner 名字 店號 攤名 攤位名稱
        業者名稱 商號名稱 商業名稱 場所名稱 美食名稱 景點名稱 據點名稱 營業人名稱 公司名稱 業者 nameen englishname 英文名稱 英文店名`,
    branch: "分店 分店名 分店名稱 branch branchname",
    sourceId:
        "id sourceid uid uuid osmid osmnode poiid storeid shopid 識別碼 唯一識別碼 店家編號 店家代碼 餐廳編號 餐廳代碼",
    lat: "lat latitude 緯度 北緯 py positionlat 纬度 緯度座標 座標緯度 wgs84緯度 wgs84y gpslat | y y座標 座標y 緯",
    lng: "lng lon long longitude longtitude 經度 東經 px positionlon 经度 經度座標 座標經度 wgs84經度 wgs84x gpslng | x x座標 座標x 經",
    point: `geometry coordinates coordinate coords coord latlng latlon latlong lnglat lonlat latitudelongitude 座標 經緯度 緯經度
        經緯度座標 gps gps座標 座標位置 geolocation geo wkt point`,
    address: `address 地址 住址 add addr fulladdress formattedaddress streetaddress addrfull 店址 店家地址 餐廳地址 營業地址 詳細地址
        完整地址 門市地址 中文地址 | address1 street vicinity addresszh`,
    location: "| location 位置 地點 position",
    mapLink: `googlemapsurl googlemapurl googlemapslink googlemaps googlemap gmapurl mapurl mapsurl maplink map 地圖 地圖連結 地圖網址
        google地圖 google地圖連結 googlemap連結 googlemaps連結`,
    county: "county 縣市 縣市別 縣市名稱 所在縣市 city 城市 cityname countyname 县市 addrcity | region 地區 區域 area 縣 市 state",
    phone: `phone tel telephone 電話 phonenumber contactphone formattedphonenumber nationalphonenumber 連絡電話 聯絡電話 電話號碼
        店家電話 訂位電話 电话 mobile 手機 | contact 聯絡方式`,
    hours: `hours openinghours 營業時間 opentime openhours businesshours openingtime opentimes openingtimes operatinghours workinghours
        開放時間 營業時段 服務時間 servicetime servicetimeinfo 营业时间 weekdaytext weekdaydescriptions 供餐時間
        openinghoursspecification 午餐時間 晚餐時間 午餐時段 晚餐時段 lunchhours dinnerhours
        | 時間 time opening schedule periods`,
    opens: "開始營業時間 營業開始時間 開店時間 開門時間 opens opensat hoursopen openinghoursopen | 開始時間 starttime",
    closes: "結束營業時間 營業結束時間 打烊時間 關店時間 關門時間 closes closesat hoursclose openinghoursclose closetime closingtime | 結束時間 endtime",
    daysOff: `公休日 公休 店休日 店休 休息日 休假日 定休日 休業日 公休時間 休息時間 固定公休 dayoff daysoff closedon closeddays closedday
        closingday closingdays restday restdays offday 午休 午休時間 中午休息 中間休息 休息時段 breaktime`,
    openDays: "營業日 營業星期 開放日 opendays openingdays businessdays dayofweek | 星期 day days",
    ...DAY_FIELDS,
    weekdays: "平日 平日營業時間 weekdayhours weekdays",
    weekends: "週末 周末 週末營業時間 weekendhours weekend weekends",
    holidays: "假日 假日營業時間 例假日",
    publicHolidays: "國定假日 國定假日營業時間 publicholidays",
    summerHours: "夏季 summer",
    winterHours: "冬季 winter",
    businessStatus: "businessstatus 營業狀態 營業狀況 營運狀態 營運狀況 經營狀態 是否營業 operatingstatus",
    status: "| status 狀態 狀況 現況 servicestatus isactive",
    isGone: "permanentlyclosed 已歇業 歇業 是否歇業 永久停業 永久歇業",
    goneSince: "歇業日 歇業日期 結束營業日 結束營業日期 closedsince",
    closure: "closure",
    closedUntil: "closeduntil 暫停至 暫停營業至 休息至",
    isPaused: "temporarilyclosed 暫停營業",
    closed: "| closed isclosed",
    note: "備註 營業備註 備考 附註 註記 note notes remark remarks memo hoursnote openinghoursnote layeranddescription",
    updatedAt: `hoursupdatedat updatetime updatedat updated lastupdated lastupdate changetime modified lastmodified 更新時間 更新日期
        最後更新時間 最後更新日期 資料更新時間 資料更新日期 異動時間 異動日期`,
};

const PUBLISHED = "published 已發布 已發佈 發布狀態";
const CHANNEL = `channel 頻道 頻道名稱 channelname 推薦頻道 來源頻道 youtuber youtube頻道 youtubechannel 频道 recommendedby 推薦人 推薦者
    | creator host 節目 主持人 創作者`;
const CHANNEL_URL = "channelurl channellink videoplatformurl 頻道連結 頻道網址";
const VIDEO_URL =
    "videourl videolink 影片連結 影片網址 影片鏈結 youtubeurl youtubelink youtube連結 youtube網址 | video 影片 youtube";
const VIDEO_DATE = "videodate 影片日期 上傳日期 發布日期 發佈日期 播出日期 上片日期 uploaddate publishdate publishedat";
const ANY_URL = "url link 連結 網址";
const ANY_TYPE = "類型 type 類別 分類 種類 category categories class kind 类型 类别 tags 標籤";
const DISH =
    "dish 推薦菜色 推薦餐點 推薦菜 招牌菜 招牌 招牌料理 得獎菜色 得獎料理 得獎品項 必點 菜色 菜名 餐點 品項 signaturedish dishes musttry";

const RESTAURANT = {
    restaurantId: "restaurantid",
    price: `price pricelevel 價位 價格 pricerange 價格帶 價格區間 價格範圍 價位等級 價格等級 人均消費 平均消費 人均 均消 人均價格 消費 預算 價錢
        cost budget averageprice avgprice priceperperson 价格 价位`,
    cuisine: `cuisine cuisines cuisinetype 料理 料理類型 料理種類 料理類別 菜系 菜式 餐廳類型 餐廳類別 餐飲類型 餐飲類別 美食類型 美食分類 店家類型
        foodtype restauranttype genre | ${ANY_TYPE} primarytype types folder`,
    nameEn: "nameen englishname enname nameenglish 英文名稱 英文店名 英文名 店名英文 店名english",
    imageUrl: "imageurl photourl 圖片網址 圖片連結 照片網址 照片連結",
    awardOnly: "awardonly",
    dish: DISH,
    published: PUBLISHED,
    url: `| ${ANY_URL}`,
};

/** The fields of each kind of import, and their header names. An earlier field has first pick of a shared name. */
export const HEADER_NAMES = {
    places: { ...PLACE, url: RESTAURANT.url },
    restaurants: {
        ...PLACE,
        channelId: "channelid",
        channel: CHANNEL,
        channelUrl: CHANNEL_URL,
        videoUrl: VIDEO_URL,
        videoTitle: "videotitle videoname 影片標題 影片名稱 | title 標題 video 影片 episode 集數",
        videoDate: `${VIDEO_DATE} | date 日期 published`,
        startSeconds: "startseconds 時間軸 時間點 時間戳 影片時間點",
        ...RESTAURANT,
    },
    videos: {
        description:
            "description 說明 影片說明 說明欄 資訊欄 影片描述 描述 簡介 影片簡介 videodescription desc | text content 內容 內文",
        videoUrl: `webpageurl ${VIDEO_URL.replace("|", `${ANY_URL} |`)}`,
        video: "videoid 影片id youtubeid id",
        videoTitle: "videotitle title 影片標題 標題 影片名稱 fulltitle | name 名稱",
        videoDate: `${VIDEO_DATE} published videopublishedat videopublishtimestamp 影片發布時間戳記 發布時間 上傳時間 date 日期 | timestamp`,
        channel: `channeltitle ${CHANNEL} uploader author`,
        channelUrl: CHANNEL_URL,
        privacy: "privacy privacystatus visibility availability 隱私權 隱私設定 瀏覽權限",
    },
    awards: {
        ...PLACE,
        year: "year 年份 年度 得獎年份 得獎年度 awardyear editionyear | 年",
        guide: "guide 指南 評鑑 指南名稱",
        editionId: "editionid",
        editionTitle: "editiontitle",
        editionPublished: "editionpublished",
        categoryLabel: "categorylabel",
        category: `| awardcategory 獎項類別 得獎類別 獎項分類 category 獎項 award 獎別 獎項名稱 distinction 類別 分類 組別 类别 prize 星級 等級`,
        ...RESTAURANT,
    },
    products: {
        productId: "productid",
        name: "name 商品名稱 品名 產品名稱 名稱 productname itemname 商品名 商品名称 | 商品 產品 品項 product item title 標題",
        chain: "chain 通路 通路名稱 超商 賣場 便利商店 連鎖店 販售通路 storechain retailer | store 商店 店家 店名 shop 購買地點 品牌 brand",
        price: "price pricetwd 價格 售價 價錢 定價 單價 价格 pricentd | 價位 金額 cost",
        imageUrl: "imageurl image 圖片 圖片網址 圖片連結 商品圖片 照片 photo photourl picture img imagelink",
        channelId: "channelid",
        channel: CHANNEL,
        channelUrl: CHANNEL_URL,
        month: `releasemonth month 上市月份 月份 年月 上市年月 推出月份 發售月份 上架月份 releasedate released release 上市日期 上市時間 推出日期
            發售日期 上架日期 | date 日期`,
        quote: "quote comment hostcomment 評語 評論 短評 心得 推薦語 原話 引言 主持人評語 评语 review | 評價 comments",
        videoUrl: `${VIDEO_URL} ${ANY_URL}`,
        published: PUBLISHED,
    },
};
