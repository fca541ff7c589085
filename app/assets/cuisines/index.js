// Written by `npm run draw`.
import beerMug from "./beer-mug.png";
import cookedRice from "./cooked-rice.png";
import cooking from "./cooking.png";
import croissant from "./croissant.png";
import curryRice from "./curry-rice.png";
import dumpling from "./dumpling.png";
import fishCakeWithSwirl from "./fish-cake-with-swirl.png";
import forkAndKnifeWithPlate from "./fork-and-knife-with-plate.png";
import hotBeverage from "./hot-beverage.png";
import hotPepper from "./hot-pepper.png";
import leafyGreen from "./leafy-green.png";
import meatOnBone from "./meat-on-bone.png";
import oden from "./oden.png";
import potOfFood from "./pot-of-food.png";
import roastedSweetPotato from "./roasted-sweet-potato.png";
import shallowPanOfFood from "./shallow-pan-of-food.png";
import shavedIce from "./shaved-ice.png";
import shrimp from "./shrimp.png";
import spaghetti from "./spaghetti.png";
import steamingBowl from "./steaming-bowl.png";
import sushi from "./sushi.png";
import teapot from "./teapot.png";

export default {
    "beer-mug": beerMug,
    "cooked-rice": cookedRice,
    cooking,
    croissant,
    "curry-rice": curryRice,
    dumpling,
    "fish-cake-with-swirl": fishCakeWithSwirl,
    "fork-and-knife-with-plate": forkAndKnifeWithPlate,
    "hot-beverage": hotBeverage,
    "hot-pepper": hotPepper,
    "leafy-green": leafyGreen,
    "meat-on-bone": meatOnBone,
    oden,
    "pot-of-food": potOfFood,
    "roasted-sweet-potato": roastedSweetPotato,
    "shallow-pan-of-food": shallowPanOfFood,
    "shaved-ice": shavedIce,
    shrimp,
    spaghetti,
    "steaming-bowl": steamingBowl,
    sushi,
    teapot,
};
