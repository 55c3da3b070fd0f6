import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeTimedError } from "../../src/format/describeScore";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { GradedError } from "../../src/megacode/scoring";
import type { MegacodeSession } from "../../src/record/sessionRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { toggleError } from "../../src/store/thunks/megacodeThunks";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ItemLayout } from "../ui/ItemLayout";

interface Props {
  session: MegacodeSession;
  errors: GradedError[];
}

/** Until the score is saved, each error can be withdrawn and restored. */
export function CriticalErrorList({ session, errors }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tint, graphic } = useTheme().tones.danger;
  if (errors.length === 0) return null;

  return (
    <Card style={[styles.card, { backgroundColor: tint, borderColor: `${graphic}33` }]}>
      <AppText variant="overline" tone="danger" role="heading">
        {t("megacode.criticalErrors")}
      </AppText>
      {errors.map((error) => {
        const title = t(`megacode.errors.${error.errorId}`);
        const label = t(error.isWithdrawn ? "megacode.restore" : "megacode.withdraw");
        return (
          <ItemLayout
            key={error.key}
            title={title}
            subtitle={
              joinTextParts([
                error.isWithdrawn && t("megacode.withdrawn"),
                describeTimedError(error, t),
              ]) || undefined
            }
            accessory={
              !session.score && (
                <Button
                  label={label}
                  aria-label={`${label}, ${title}`}
                  tone="neutral"
                  variant="outlined"
                  size="small"
                  onPress={() => dispatch(toggleError(session, error))}
                />
              )
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs, paddingTop: SPACING.md },
});
