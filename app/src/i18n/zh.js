import common from "./zh/common";
import discover from "./zh/discover";
import filters from "./zh/filters";
import list from "./zh/list";
import map from "./zh/map";
import products from "./zh/products";
import report from "./zh/report";
import restaurant from "./zh/restaurant";
import saved from "./zh/saved";
import settings from "./zh/settings";
import status from "./zh/status";

export default { common, discover, filters, list, map, products, report, restaurant, saved, settings, status };
