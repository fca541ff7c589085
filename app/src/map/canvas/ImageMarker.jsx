import { Image, Platform } from "react-native";
import { Marker } from "react-native-maps";

export const CENTRED = { x: 0.5, y: 0.5 };

/**
 * A marker that shows a picture. Other props go to `Marker`.
 * On Android a view would lag and flicker. On iOS the `image` prop draws nothing (react-native-maps#5912).
 * @param {object} props
 * @param {import("react-native").ImageSourcePropType} props.image
 */
const ImageMarker = ({ image, ...rest }) =>
    Platform.OS === "ios" ? (
        <Marker stopPropagation {...rest}>
            <Image source={image} />
        </Marker>
    ) : (
        <Marker stopPropagation image={image} anchor={CENTRED} tracksViewChanges={false} {...rest} />
    );

export default ImageMarker;
