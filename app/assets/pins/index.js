// Written by `npm run draw`.
import beerMug from "./beer-mug.png";
import cookedRice from "./cooked-rice.png";
import cooking from "./cooking.png";
import croissant from "./croissant.png";
import curryRice from "./curry-rice.png";
import dotClosed from "./dot_closed.png";
import dotClosedSaved from "./dot_closed_saved.png";
import dotClosedWinner from "./dot_closed_winner.png";
import dotClosedWinnerSaved from "./dot_closed_winner_saved.png";
import dotClosing from "./dot_closing.png";
import dotClosingSaved from "./dot_closing_saved.png";
import dotClosingWinner from "./dot_closing_winner.png";
import dotClosingWinnerSaved from "./dot_closing_winner_saved.png";
import dotGone from "./dot_gone.png";
import dotGoneSaved from "./dot_gone_saved.png";
import dotGoneWinner from "./dot_gone_winner.png";
import dotGoneWinnerSaved from "./dot_gone_winner_saved.png";
import dotOpen from "./dot_open.png";
import dotOpenSaved from "./dot_open_saved.png";
import dotOpenWinner from "./dot_open_winner.png";
import dotOpenWinnerSaved from "./dot_open_winner_saved.png";
import dotUnknown from "./dot_unknown.png";
import dotUnknownSaved from "./dot_unknown_saved.png";
import dotUnknownWinner from "./dot_unknown_winner.png";
import dotUnknownWinnerSaved from "./dot_unknown_winner_saved.png";
import dumpling from "./dumpling.png";
import fishCakeWithSwirl from "./fish-cake-with-swirl.png";
import forkAndKnifeWithPlate from "./fork-and-knife-with-plate.png";
import halo from "./halo.png";
import hotBeverage from "./hot-beverage.png";
import hotPepper from "./hot-pepper.png";
import leafyGreen from "./leafy-green.png";
import meatOnBone from "./meat-on-bone.png";
import oden from "./oden.png";
import potOfFood from "./pot-of-food.png";
import ringClosed from "./ring_closed.png";
import ringClosedSaved from "./ring_closed_saved.png";
import ringClosedWinner from "./ring_closed_winner.png";
import ringClosedWinnerSaved from "./ring_closed_winner_saved.png";
import ringClosing from "./ring_closing.png";
import ringClosingSaved from "./ring_closing_saved.png";
import ringClosingWinner from "./ring_closing_winner.png";
import ringClosingWinnerSaved from "./ring_closing_winner_saved.png";
import ringGone from "./ring_gone.png";
import ringGoneSaved from "./ring_gone_saved.png";
import ringGoneWinner from "./ring_gone_winner.png";
import ringGoneWinnerSaved from "./ring_gone_winner_saved.png";
import ringOpen from "./ring_open.png";
import ringOpenSaved from "./ring_open_saved.png";
import ringOpenWinner from "./ring_open_winner.png";
import ringOpenWinnerSaved from "./ring_open_winner_saved.png";
import ringUnknown from "./ring_unknown.png";
import ringUnknownSaved from "./ring_unknown_saved.png";
import ringUnknownWinner from "./ring_unknown_winner.png";
import ringUnknownWinnerSaved from "./ring_unknown_winner_saved.png";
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
    dot_closed: dotClosed,
    dot_closed_saved: dotClosedSaved,
    dot_closed_winner: dotClosedWinner,
    dot_closed_winner_saved: dotClosedWinnerSaved,
    dot_closing: dotClosing,
    dot_closing_saved: dotClosingSaved,
    dot_closing_winner: dotClosingWinner,
    dot_closing_winner_saved: dotClosingWinnerSaved,
    dot_gone: dotGone,
    dot_gone_saved: dotGoneSaved,
    dot_gone_winner: dotGoneWinner,
    dot_gone_winner_saved: dotGoneWinnerSaved,
    dot_open: dotOpen,
    dot_open_saved: dotOpenSaved,
    dot_open_winner: dotOpenWinner,
    dot_open_winner_saved: dotOpenWinnerSaved,
    dot_unknown: dotUnknown,
    dot_unknown_saved: dotUnknownSaved,
    dot_unknown_winner: dotUnknownWinner,
    dot_unknown_winner_saved: dotUnknownWinnerSaved,
    dumpling,
    "fish-cake-with-swirl": fishCakeWithSwirl,
    "fork-and-knife-with-plate": forkAndKnifeWithPlate,
    halo,
    "hot-beverage": hotBeverage,
    "hot-pepper": hotPepper,
    "leafy-green": leafyGreen,
    "meat-on-bone": meatOnBone,
    oden,
    "pot-of-food": potOfFood,
    ring_closed: ringClosed,
    ring_closed_saved: ringClosedSaved,
    ring_closed_winner: ringClosedWinner,
    ring_closed_winner_saved: ringClosedWinnerSaved,
    ring_closing: ringClosing,
    ring_closing_saved: ringClosingSaved,
    ring_closing_winner: ringClosingWinner,
    ring_closing_winner_saved: ringClosingWinnerSaved,
    ring_gone: ringGone,
    ring_gone_saved: ringGoneSaved,
    ring_gone_winner: ringGoneWinner,
    ring_gone_winner_saved: ringGoneWinnerSaved,
    ring_open: ringOpen,
    ring_open_saved: ringOpenSaved,
    ring_open_winner: ringOpenWinner,
    ring_open_winner_saved: ringOpenWinnerSaved,
    ring_unknown: ringUnknown,
    ring_unknown_saved: ringUnknownSaved,
    ring_unknown_winner: ringUnknownWinner,
    ring_unknown_winner_saved: ringUnknownWinnerSaved,
    "roasted-sweet-potato": roastedSweetPotato,
    "shallow-pan-of-food": shallowPanOfFood,
    "shaved-ice": shavedIce,
    shrimp,
    spaghetti,
    "steaming-bowl": steamingBowl,
    sushi,
    teapot,
};
