import awardClosing from "../../../assets/pins/awardClosing.png";
import awardOpen from "../../../assets/pins/awardOpen.png";
import awardUnknown from "../../../assets/pins/awardUnknown.png";
import closed from "../../../assets/pins/closed.png";
import gone from "../../../assets/pins/gone.png";
import restaurantClosing from "../../../assets/pins/restaurantClosing.png";
import restaurantOpen from "../../../assets/pins/restaurantOpen.png";
import restaurantUnknown from "../../../assets/pins/restaurantUnknown.png";

/** `PIN_LOOKS` as drawn by `npm run draw`. */
export const PIN_IMAGES = {
    awardClosing,
    awardOpen,
    awardUnknown,
    closed,
    gone,
    restaurantClosing,
    restaurantOpen,
    restaurantUnknown,
};
