import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BACKSPACE_KEY, DECIMAL_KEY } from "../../src/input/keypad";
import { useTheme } from "../../src/ui/appearance";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { useLiveLayout } from "../live/useLiveLayout";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Grid } from "../ui/Grid";
import { Icon } from "../ui/Icon";
import { Touchable, type TouchableProps } from "../ui/Touchable";

const DIGIT_KEYS = [..."123456789"];

interface Props {
  onKey: (key: string) => void;
  allowsDecimals: boolean;
  /** Moves to the next field. The decimal point takes its key in a field that needs one. */
  onNext?: () => void;
}

/** The one keypad for every number, sized for gloves. Its keys have no double-tap guard. */
export function Keypad({ onKey, allowsDecimals, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const renderDigit = (key: string): ReactElement => (
    <Key key={key} label={key} onPress={() => onKey(key)}>
      <AppText variant="headline" weight="bold">
        {key}
      </AppText>
    </Key>
  );
  const nextKey = onNext ? (
    <Key label={t("sheets.keypad.next")} onPress={onNext}>
      <AppText variant="heading">{t("sheets.keypad.next")}</AppText>
    </Key>
  ) : (
    <View />
  );

  return (
    <Grid columnCount={3}>
      {DIGIT_KEYS.map(renderDigit)}
      {allowsDecimals ? renderDigit(DECIMAL_KEY) : nextKey}
      {renderDigit("0")}
      <Key label={t("sheets.keypad.backspace")} onPress={() => onKey(BACKSPACE_KEY)}>
        <Icon name="backspace-outline" color={theme.text} size={26} />
      </Key>
    </Grid>
  );
}

function Key({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  const surfaces = useSurfaceStyles();
  const minHeight = useLiveLayout().isCompact ? TARGET_SIZES.standard : TARGET_SIZES.gloved;
  return (
    <Touchable
      isUnguarded
      aria-label={label}
      style={[surfaces.tile, styles.key, { minHeight }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ key: { alignItems: "center", justifyContent: "center" } });
