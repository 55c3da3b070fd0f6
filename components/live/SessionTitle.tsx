import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import type { MegacodeSession } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectRunningGrading } from "../../src/store/selectors/megacodeSelectors";
import { selectIsIdle, selectOriginMs } from "../../src/store/selectors/sessionSelectors";
import { useTheme } from "../../src/ui/appearance";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Names the session. An audio or storage fault takes the second line while it lasts. */
export function SessionTitle(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const originMs = useAppSelector(selectOriginMs);
  if (!session) return null;
  if (session.kind === "megacode" && session.practice) {
    return (
      <TitleButton
        title={t("megacode.practice")}
        caption={t("practice.storyAndClues")}
        onPress={() => navigation.navigate("Case")}
      />
    );
  }
  if (session.kind === "megacode") return <ExaminedTitle studentLabel={session.studentLabel} />;

  return (
    <TitleButton
      title={t("session.title")}
      caption={t("session.from", { time: formatClockMinute(session, originMs) })}
      onPress={() => navigation.navigate("LateStart")}
    />
  );
}

function ExaminedTitle({ studentLabel }: Pick<MegacodeSession, "studentLabel">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useAppSelector((state) => selectRunningGrading(state)?.score.total);

  return (
    <TitleButton
      title={studentLabel ?? t("review.kinds.megacode")}
      caption={t("megacode.runningScore", { total })}
      onPress={() => navigation.navigate("Instructor", { showsRubric: true })}
    />
  );
}

interface ButtonProps {
  title: string;
  caption: string;
  onPress: () => void;
}

function TitleButton({ title, caption, onPress }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isIdle = useAppSelector(selectIsIdle);
  const faultText = useAppSelector(({ device }) => {
    if (device.isAudioStopped) return t("session.audioStopped");
    return device.unsavedKeys.length > 0 ? t("session.notSaved") : null;
  });
  useAnnouncement(faultText);

  return (
    <Touchable disabled={isIdle} style={styles.button} onPress={onPress}>
      <AppText variant="label" weight="heavy" numberOfLines={1}>
        {title}
      </AppText>
      <Row gap="xs">
        <AppText variant="caption" weight="bold" tone={faultText ? "danger" : "primary"}>
          {faultText ?? caption}
        </AppText>
        {!faultText && <Icon name="caret-down" color={theme.tones.primary.text} size={11} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: "center", minHeight: TARGET_SIZES.standard },
});
