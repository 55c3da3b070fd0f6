import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";
import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

interface Props {
  title: string;
  overline?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen: a small uppercase label over a heavy title. */
export function TitleBar({ title, overline, leading, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FontScaleLimit maxScale={1.3}>
      <Row gap="md">
        {leading ?? (
          <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
        )}
        <Column grows>
          {overline !== undefined && (
            <AppText variant="overline" tone="neutral">
              {overline}
            </AppText>
          )}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </FontScaleLimit>
  );
}
