import { useTranslation } from "react-i18next";
import { runBestEffort } from "../../src/services/runBestEffort";
import { useServices } from "../../src/services/ServicesContext";
import { useAppDispatch } from "../../src/store/hooks";
import { speakText } from "../../src/store/thunks/audioThunks";

/** Returns a function that plays the clicks and speaks over them, as a session would. */
export function useSoundCheck(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();

  return () => {
    runBestEffort(services, () => services.audio.playTone("clickSample"));
    void dispatch(speakText(t("cues.soundCheck")));
  };
}
