import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GestureRoot } from "../../../platform/gestures";
import { useLayout } from "../../../theme/useLayout";
import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import SlidingPanel from "../SlidingPanel/SlidingPanel";
import { styles } from "./styles";

const TALLEST = 0.85;

/**
 * A titled sheet over the whole screen, whose content scrolls. Back, Escape and a tap outside close it.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {React.ReactNode} [props.footer] Stays in view under the content
 */
const Sheet = ({ isOpen, onClose, title, footer, children, ...rest }) => {
    const { t } = useTranslation();
    const { height } = useLayout();
    const { top, bottom } = useSafeAreaInsets();
    if (!isOpen) return null;
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <GestureRoot style={styles.scrim}>
                <View
                    style={StyleSheet.absoluteFill}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <KeyboardAvoidingView behavior="height" style={styles.column}>
                    <SlidingPanel
                        isDraggedByContent={false}
                        onClose={onClose}
                        style={{ maxHeight: (height - top) * TALLEST, paddingBottom: bottom }}
                        {...rest}
                    >
                        <View style={styles.titleRow}>
                            <AppText role="heading" variant="title" style={styles.title}>
                                {title}
                            </AppText>
                            <IconButton icon="close" label={t("close")} onPress={onClose} />
                        </View>
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </SlidingPanel>
                </KeyboardAvoidingView>
            </GestureRoot>
        </Modal>
    );
};

export default Sheet;
