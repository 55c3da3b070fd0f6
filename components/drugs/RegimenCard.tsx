import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type DoseOrder, formatDoseOrder } from "../../src/drugs/doseAmounts";
import { getRegimen, isArrestRegimen, type RegimenId } from "../../src/drugs/regimens";
import { getWeightTable } from "../../src/drugs/weightTable";
import {
  describeMaximum,
  describeRepeat,
  describeRoute,
  getRegimenText,
} from "../../src/format/describeDose";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import { RADII, SPACING, TEXT_VARIANTS } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { BulletList } from "../ui/BulletList";
import { Card } from "../ui/Card";
import { FactRow } from "../ui/FactRow";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { SectionLabel } from "../ui/SectionLabel";
import { Column, Row } from "../ui/Stack";
import { ConflictNotice } from "./ConflictNotice";
import { DoseHistory } from "./DoseHistory";
import { ProhibitionList } from "./ProhibitionList";
import { WeightTable } from "./WeightTable";

export function RegimenCard({ regimenId }: { regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const { doses, maintenance } = getRegimen(regimenId);
  const [firstDose, secondDose] = doses;
  const firstDoseLabel = t(secondDose ? "drugs.firstDose" : "drugs.dose");
  const { indication, avoidIn, caution, instruction, notes } = getRegimenText(regimenId, t);
  return (
    <Card>
      <Row>
        {isArrestRegimen(regimenId) ? (
          <Badge label={t("drugs.contexts.arrest")} tone="danger" icon="flash" />
        ) : (
          <Badge label={t("drugs.contexts.pulse")} tone="success" icon="heart" />
        )}
      </Row>
      <AppText variant="heading" role="heading">
        {indication}
      </AppText>
      <ConflictNotice regimenId={regimenId} />
      <Row wraps align="stretch">
        <DoseTile label={firstDoseLabel} order={firstDose} />
        {secondDose !== undefined && <DoseTile label={t("drugs.secondDose")} order={secondDose} />}
        {maintenance !== undefined && (
          <DoseTile label={t("drugs.maintenance")} order={maintenance} />
        )}
      </Row>
      {doses.map((order, index) => (
        <Fragment key={index}>
          {(secondDose ?? maintenance) && getWeightTable(regimenId, order).length > 0 && (
            <SectionLabel>{index === 0 ? firstDoseLabel : t("drugs.secondDose")}</SectionLabel>
          )}
          <WeightTable regimenId={regimenId} order={order} />
        </Fragment>
      ))}
      {instruction !== undefined && <AppText variant="label">{instruction}</AppText>}
      <DoseHistory regimenId={regimenId} />
      <Column gap="sm">
        <FactRow label={t("drugs.route")} value={describeRoute(regimenId, t)} />
        <FactRow
          label={t("drugs.repeat")}
          value={describeRepeat(regimenId, t) ?? t("drugs.notStated")}
        />
        <FactRow
          label={t("drugs.maximum")}
          value={describeMaximum(regimenId, t) ?? t("drugs.notStated")}
        />
      </Column>
      {avoidIn && <ProhibitionList title={t("drugs.avoidIn")} items={avoidIn} />}
      {caution !== undefined && <Banner tone="warning" icon="warning-outline" message={caution} />}
      {notes && <BulletList items={notes} variant="detail" bulletTone="drug" />}
    </Card>
  );
}

function DoseTile({ label, order }: { label: string; order: DoseOrder }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useAppearance();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="footnote" tone="neutral">
        {label}
      </AppText>
      {isLargeText ? (
        <NumericReadout
          value={formatDoseOrder(order)}
          tone="drug"
          fontSize={TEXT_VARIANTS.title.fontSize}
        />
      ) : (
        <FontScaleLimit maxScale={1.1}>
          <AppText variant="headline" tone="drug">
            {formatDoseOrder(order)}
          </AppText>
        </FontScaleLimit>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ theme, isLargeText }) => ({
  tile: {
    backgroundColor: theme.tones.drug.tint,
    borderRadius: RADII.tile,
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: isLargeText ? "100%" : "45%",
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
}));
