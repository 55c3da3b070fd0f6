import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeItemBasis } from "../../src/format/describeScore";
import { getToggledMark, type GradedItem } from "../../src/megacode/scoring";
import type { MegacodeSession } from "../../src/record/sessionRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { markItems } from "../../src/store/thunks/megacodeThunks";
import { useTheme } from "../../src/ui/appearance";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { CheckItem } from "../ui/CheckItem";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface Props {
  session: MegacodeSession;
  item: GradedItem;
}

/** A second tap takes a mark back. An item with no evidence also has a button for "not met". */
export function RubricItem({ session, item }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const title = t(`megacode.items.${item.id}`);
  const isFailed = item.isPassed === false;
  const { solid, onSolid, text } = theme.tones.danger;

  return (
    <Row gap="xs">
      <Column grows>
        <FontScaleLimit maxScale={1.7}>
          <CheckItem
            tone="success"
            title={title}
            subtitle={describeItemBasis(item, t)}
            isChecked={item.isPassed === true}
            onPress={() => dispatch(markItems(session, [item.id], getToggledMark(item)))}
          />
        </FontScaleLimit>
      </Column>
      {item.evidence ? (
        <View style={styles.failure}>{isFailed && <Icon name="close" color={text} />}</View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isFailed}
          aria-label={`${t("megacode.notMet")}, ${title}`}
          style={[styles.failure, { backgroundColor: isFailed ? solid : theme.inset }]}
          onPress={() => dispatch(markItems(session, [item.id], isFailed ? undefined : false))}
        >
          <Icon name="close" color={isFailed ? onSolid : theme.secondaryText} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: "center",
    borderRadius: RADII.round,
    height: TARGET_SIZES.standard,
    justifyContent: "center",
    width: TARGET_SIZES.standard,
  },
});
