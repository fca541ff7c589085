import common from "./en/common";
import discover from "./en/discover";
import filters from "./en/filters";
import list from "./en/list";
import map from "./en/map";
import products from "./en/products";
import report from "./en/report";
import restaurant from "./en/restaurant";
import saved from "./en/saved";
import settings from "./en/settings";
import status from "./en/status";

export default { common, discover, filters, list, map, products, report, restaurant, saved, settings, status };
