import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useLiveLayout } from "../../components/live/useLiveLayout";
import {
  QUICK_START_PAGE_IDS,
  QuickStartIllustration,
} from "../../components/onboarding/QuickStartIllustration";
import { useSoundCheck } from "../../components/settings/useSoundCheck";
import { VoiceWarning } from "../../components/settings/VoiceWarning";
import { AppText } from "../../components/ui/AppText";
import { Button, type ButtonProps } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { EntranceView } from "../../components/ui/EntranceView";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Column, Row } from "../../components/ui/Stack";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { runBestEffort } from "../../src/services/runBestEffort";
import { useServices } from "../../src/services/ServicesContext";
import { useAppDispatch } from "../../src/store/hooks";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";

const PAGE_COUNT = QUICK_START_PAGE_IDS.length;

/** Room for the longest page's text, so the picture keeps one height on every page. */
const TEXT_HEIGHTS = { compact: 204, regular: 228 };

export function QuickStartScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const playSoundCheck = useSoundCheck();
  const { isCompact } = useLiveLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const [hasCheckedSound, setHasCheckedSound] = useState(false);
  const pageId = QUICK_START_PAGE_IDS[pageIndex] ?? "start";
  const isLastPage = pageIndex === PAGE_COUNT - 1;
  const title = t(`onboarding.quickStart.pages.${pageId}.title`);

  useAnnouncement(title);

  function closeGuide(): void {
    dispatch(settingsChanged({ quickStartSeen: true }));
    if (navigation.canGoBack()) navigation.goBack();
  }

  function showNextPage(): void {
    setPageIndex(pageIndex + 1);
  }

  function checkSound(): void {
    playSoundCheck();
    setHasCheckedSound(true);
  }

  const header = (
    <FontScaleLimit maxScale={1.3}>
      <Column gap="xs">
        <Row justify="space-between" style={styles.header}>
          <AppText variant="overline" tone="primary">
            {t("onboarding.quickStart.position", {
              pageNumber: pageIndex + 1,
              pageCount: PAGE_COUNT,
            })}
          </AppText>
          {!isLastPage && (
            <Button
              label={t("onboarding.quickStart.skip")}
              tone="neutral"
              variant="plain"
              size="small"
              onPress={closeGuide}
            />
          )}
        </Row>
        <ProgressBar progress={(pageIndex + 1) / PAGE_COUNT} />
      </Column>
    </FontScaleLimit>
  );
  const footer = (
    <Row>
      {pageIndex > 0 && (
        <Button
          label={t("common.back")}
          tone="neutral"
          variant="outlined"
          style={styles.back}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      )}
      <Button
        label={t(isLastPage ? "common.done" : "common.next")}
        isUnguarded={!isLastPage}
        style={styles.next}
        onPress={isLastPage ? closeGuide : showNextPage}
      />
    </Row>
  );

  return (
    <ScreenLayout header={header} footer={footer} scrollResetKey={pageId}>
      <Card style={styles.card}>
        <EntranceView style={styles.page}>
          <FontScaleLimit maxScale={1}>
            <Column gap="md" style={styles.illustration}>
              <AppText variant="overline" tone="primary" align="center">
                {t("onboarding.quickStart.demo")}
              </AppText>
              <Column gap="md" justify="center" style={styles.page}>
                <QuickStartIllustration pageId={pageId} onAdvance={showNextPage} />
              </Column>
            </Column>
          </FontScaleLimit>
          <Column
            gap="sm"
            style={[styles.text, { minHeight: TEXT_HEIGHTS[isCompact ? "compact" : "regular"] }]}
          >
            <AppText variant={isCompact ? "title" : "headline"} align="center" role="heading">
              {title}
            </AppText>
            <AppText variant={isCompact ? "detail" : "body"} tone="neutral" align="center">
              {t(`onboarding.quickStart.pages.${pageId}.body`)}
            </AppText>

            {pageId === "metronome" && (
              <>
                <SoundButton label={t("onboarding.quickStart.soundCheck")} onPress={checkSound} />
                {hasCheckedSound && <VoiceWarning />}
              </>
            )}
            {pageId === "airway" && (
              <SoundButton
                label={t("onboarding.quickStart.breathCheck")}
                onPress={() =>
                  runBestEffort(services, () => services.audio.playTone("breathSample"))
                }
              />
            )}
          </Column>
        </EntranceView>
      </Card>
    </ScreenLayout>
  );
}

function SoundButton({ label, onPress }: Pick<ButtonProps, "label" | "onPress">): ReactElement {
  const styles = useStyles();
  return (
    <Button
      label={label}
      icon="volume-high"
      variant="tinted"
      size="small"
      style={styles.soundCheck}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  header: { minHeight: TARGET_SIZES.standard },
  card: { flexGrow: 1, overflow: "hidden", padding: 0 },
  page: { flexGrow: 1 },
  illustration: {
    backgroundColor: theme.tones.primary.tint,
    flexGrow: 1,
    padding: SPACING.md,
  },
  text: { padding: SPACING.lg, paddingBottom: SPACING.md, paddingTop: 20 },
  soundCheck: {
    marginTop: SPACING.xs,
    alignSelf: "center",
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
  },
  back: { flex: 1 },
  next: { flex: 2 },
}));
