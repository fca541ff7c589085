import { MAX_IMAGE_BYTES } from "@foodmap/core/limits";
import { imageUrl } from "@foodmap/core/fields";
import { useMutation } from "@tanstack/react-query";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../../components/atoms/Button/Button";
import ProductImage from "../../../../components/organisms/ProductImage/ProductImage";
import ErrorBanner from "../../../components/ErrorBanner";
import { formPartOf } from "../../../files";
import { upload } from "../../../requests";
import { useDebounced } from "../../../../hooks/useDebounced";
import { ApiError } from "../../../../data/api";
import { useConnection } from "../../../../data/useConnection";
import { useStyles } from "../styles";

/** The key of an upload under way. Saving waits for it. */
export const IMAGE_UPLOAD = ["imageUpload"];

// "compatible" has an iPhone hand over JPEG in place of HEIC.
const PICKER = { mediaTypes: ["images"], quality: 0.9, preferredAssetRepresentationMode: "compatible" };

const pickImage = async () => (await launchImageLibraryAsync(PICKER)).assets?.[0];

const uploadImage = async (asset) => {
    if (asset.fileSize > MAX_IMAGE_BYTES) throw new ApiError("tooLarge");
    return upload("/curator/images", await formPartOf(asset));
};

/**
 * Shows the field's image, and fills the field from the photo library.
 * @param {import("../Field").ControlProps} props
 */
const ImageUpload = ({ value, onChange, disabled }) => {
    const styles = useStyles();
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();
    const shown = imageUrl.safeParse(useDebounced(value)).data ?? null;
    const sending = useMutation({ mutationKey: IMAGE_UPLOAD, mutationFn: uploadImage });
    const picking = useMutation({
        mutationFn: pickImage,
        onSuccess: (asset) => asset && sending.mutate(asset, { onSuccess: ({ url }) => onChange(url) }),
    });
    return (
        <>
            <View style={styles.row}>
                <ProductImage url={shown} size="medium" />
                <Button
                    variant="quiet"
                    icon="image-outline"
                    title={t("form.uploadImage")}
                    isBusy={sending.isPending}
                    disabled={disabled || !isOnline}
                    onPress={() => picking.mutate()}
                    style={styles.fill}
                />
            </View>
            <ErrorBanner error={picking.error ?? sending.error} />
        </>
    );
};

export default ImageUpload;
