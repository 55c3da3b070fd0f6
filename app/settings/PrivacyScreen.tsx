import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { ListCard } from "../../components/ui/ListCard";
import { TitleBar } from "../../components/ui/TitleBar";

const TOPICS = [
  { topicId: "collection", icon: "eye-off-outline" },
  { topicId: "storage", icon: "phone-portrait-outline" },
  { topicId: "sharing", icon: "share-outline" },
  { topicId: "network", icon: "globe-outline" },
  { topicId: "permissions", icon: "notifications-outline" },
  { topicId: "deletion", icon: "trash-outline" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      header={<TitleBar overline={t("settings.about")} title={t("settings.privacy.title")} />}
    >
      <ListCard>
        {TOPICS.map(({ topicId, icon }) => (
          <ItemLayout
            key={topicId}
            icon={icon}
            title={t(`settings.privacy.${topicId}.title`)}
            subtitle={t(`settings.privacy.${topicId}.message`)}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}
