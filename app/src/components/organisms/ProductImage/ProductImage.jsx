import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { absoluteUrl } from "../../../data/api";
import { sizes } from "../../../theme/theme";
import Icon from "../../atoms/Icon/Icon";
import { useStyles } from "./styles";

const ICON_SIZES = { small: sizes.icon, medium: sizes.iconTile, large: sizes.iconEmpty };

/**
 * A product's picture, or a placeholder while it has none that loads. The name is always beside it,
 * so screen readers skip it.
 * @param {object} props
 * @param {string | null} props.url
 * @param {"small" | "medium" | "large"} props.size
 */
const ProductImage = ({ url, size }) => {
    const styles = useStyles();
    const [brokenUrl, setBrokenUrl] = useState(null);
    const hasPicture = Boolean(url) && url !== brokenUrl;
    return (
        <View aria-hidden style={[styles.frame, styles[size], size === "large" && hasPicture && styles.tall]}>
            {hasPicture ? (
                <Image
                    testID="product-image"
                    source={absoluteUrl(url)}
                    recyclingKey={url}
                    accessibilityLabel=""
                    contentFit={size === "large" ? "contain" : "cover"}
                    onError={() => setBrokenUrl(url)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <View testID="product-placeholder">
                    <Icon name="basket-outline" color="selection" size={ICON_SIZES[size]} />
                </View>
            )}
        </View>
    );
};

export default ProductImage;
