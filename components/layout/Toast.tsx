import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { Banner } from "../ui/Banner";
import { FontScaleLimit } from "../ui/FontScaleLimit";

/** Each screen positions it, so that it covers no control. */
export function Toast({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const toastId = useAppSelector((state) => state.toast);

  return (
    toastId && (
      <FontScaleLimit maxScale={1.15}>
        <Banner
          tone="danger"
          icon="alert-circle"
          {...t(`common.toasts.${toastId}`, { returnObjects: true })}
          style={style}
        />
      </FontScaleLimit>
    )
  );
}
