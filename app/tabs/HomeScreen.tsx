import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HomeShortcuts } from "../../components/home/HomeShortcuts";
import { LastSessionCard } from "../../components/home/LastSessionCard";
import { StartButton } from "../../components/home/StartButton";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useShowLiveSession } from "../../components/session/useShowLiveSession";
import { useStartSession } from "../../components/session/useStartSession";
import { AppLogo } from "../../components/ui/AppLogo";
import { AppText } from "../../components/ui/AppText";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { IconButton } from "../../components/ui/IconButton";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column, Row } from "../../components/ui/Stack";
import { useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectIsInUse } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLiveSession = useShowLiveSession();
  const startSession = useStartSession();

  // A new session covers Home, so the Live Session is drawn first.
  const isInUse = useDeferredValue(useAppSelector(selectIsInUse));
  const isTraining = useAppSelector(selectIsTraining) && isInUse;
  // A real code has priority over a training run, and an idle session is more likely forgotten than running.
  const hasOpenSession = isInUse && !isTraining;

  return (
    <ScreenLayout hasCircles header={<BrandHeader />}>
      <View style={styles.mainAction}>
        {hasOpenSession ? (
          <StartButton
            tone="primary"
            title={t("home.resume")}
            hint={t("home.resumeHint")}
            onPress={showLiveSession}
          />
        ) : (
          <StartButton
            tone="danger"
            title={t("home.start")}
            hint={t("home.startHint")}
            onPress={startSession}
          />
        )}
      </View>
      <Column gap="sm">
        <ListCard>
          {hasOpenSession && (
            <MenuItem
              icon="fitness-outline"
              tone="danger"
              title={t("home.start")}
              subtitle={t("home.startAnotherHint")}
              onPress={startSession}
            />
          )}
          {isTraining && (
            <MenuItem
              icon="play"
              title={t("home.resumeTraining")}
              subtitle={t("home.resumeTrainingHint")}
              onPress={showLiveSession}
            />
          )}
          <MenuItem
            icon="school-outline"
            title={t("home.megacode")}
            subtitle={t("home.megacodeHint")}
            onPress={() => navigation.navigate("MegacodeSetup")}
          />
        </ListCard>
        <HomeShortcuts />
      </Column>
      {!isInUse && (
        <>
          <SectionLabel>{t("home.lastSession")}</SectionLabel>
          <LastSessionCard />
        </>
      )}
    </ScreenLayout>
  );
}

function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FontScaleLimit maxScale={1.3}>
      <Row gap="md">
        <AppLogo size={42} />
        <Column grows>
          <AppText variant="title" role="heading">
            {t("common.appName")}
          </AppText>
          <AppText variant="footnote" tone="neutral">
            {t("home.tagline")}
          </AppText>
        </Column>
        <IconButton
          icon="help"
          label={t("onboarding.quickStart.name")}
          onPress={() => navigation.navigate("QuickStart")}
        />
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.sm },
});
