import { useTranslation } from "react-i18next";
import type { AirwayMode } from "../../src/record/eventData";
import { useAppDispatch } from "../../src/store/hooks";
import { setAirwayMode } from "../../src/store/thunks/eventThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Returns a function that logs an airway mode. Reverting to standard asks first. */
export function useChangeAirwayMode(): (mode: AirwayMode) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return async (mode) => {
    if (mode === "standard") {
      const answer = await requestConfirmation({
        icon: "lungs",
        tone: "primary",
        title: t("confirmations.revertAirway.title"),
        message: t("confirmations.revertAirway.message"),
        confirmLabel: t("confirmations.revertAirway.confirm"),
      });
      if (answer === "cancel") return;
    }
    dispatch(setAirwayMode(mode));
  };
}
