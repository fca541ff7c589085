import { Asset } from "expo-asset";
import { getCuisinePicture } from "../../../theme/cuisines";

/** The web's `Drawing`. expo-image would measure the page for each one, and draw it a second time. */
const Drawing = ({ cuisine, size }) => (
    <img
        key={cuisine}
        src={Asset.fromModule(getCuisinePicture(cuisine)).uri}
        alt=""
        draggable={false}
        width={size}
        height={size}
    />
);

export default Drawing;
