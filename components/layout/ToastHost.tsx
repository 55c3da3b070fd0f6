import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useServices } from "../../src/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { toastShown } from "../../src/store/slices/toastSlice";
import { MAX_CONTENT_WIDTH, SPACING } from "../../src/ui/tokens";
import { Banner } from "../ui/Banner";

const VISIBLE_MS = 5000;

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, text2, isVisible }) =>
    isVisible && (
      <View role="alert" style={styles.container}>
        <Banner
          tone="danger"
          icon="alert-circle"
          title={text1}
          message={text2}
          style={styles.banner}
        />
      </View>
    ),
};

/** Shows and announces the failure messages that the store requests. */
export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const toastId = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (toastId === null) return;
    const title = t(`common.toasts.${toastId}.title`);
    Toast.show({ text1: title, text2: t(`common.toasts.${toastId}.message`) });
    accessibility.announceText(title);
    dispatch(toastShown());
  }, [toastId, t, accessibility, dispatch]);

  return (
    <Toast
      type="error"
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.xs}
      visibilityTime={VISIBLE_MS}
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.md, width: "100%" },
  banner: { boxShadow: "0 6px 20px rgba(15, 23, 42, 0.25)" },
});
