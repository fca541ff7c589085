import { Image } from "expo-image";
import { getCuisinePicture } from "../../../theme/cuisines";

/**
 * A cuisine's drawing, in a square.
 * @param {{ cuisine: string, size: number }} props
 */
const Drawing = ({ cuisine, size }) => (
    <Image
        source={getCuisinePicture(cuisine)}
        recyclingKey={cuisine}
        accessibilityLabel=""
        style={{ width: size, height: size }}
    />
);

export default Drawing;
