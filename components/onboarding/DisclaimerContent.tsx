import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLiveLayout } from "../live/useLiveLayout";
import { AppLogo } from "../ui/AppLogo";
import { AppText } from "../ui/AppText";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";
import { Column } from "../ui/Stack";

const STATEMENTS = [
  { name: "assists", icon: "school-outline" },
  { name: "unreviewed", icon: "clipboard-outline" },
  { name: "independent", icon: "library-outline" },
  { name: "privacy", icon: "lock-closed-outline" },
] as const;

export function DisclaimerContent(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLiveLayout();
  return (
    <>
      <Column
        gap={isCompact ? "sm" : "lg"}
        align="center"
        justify="center"
        style={styles.introduction}
      >
        <AppLogo size={isCompact ? 48 : 84} />
        <Column gap="xs">
          <AppText variant="display" align="center" role="heading">
            {t("onboarding.disclaimer.title")}
          </AppText>
          <AppText variant={isCompact ? "detail" : "body"} tone="neutral" align="center">
            {t("onboarding.disclaimer.audience")}
          </AppText>
        </Column>
      </Column>
      <ListCard>
        {STATEMENTS.map(({ name, icon }) => (
          <ItemLayout
            key={name}
            icon={icon}
            title={t(`onboarding.disclaimer.${name}.title`)}
            subtitle={t(`onboarding.disclaimer.${name}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
