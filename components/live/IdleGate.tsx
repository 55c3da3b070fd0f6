import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectIsIdle } from "../../src/store/selectors/sessionSelectors";
import { resumeIdleSession, startSession } from "../../src/store/thunks/sessionThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";
import { PressConditionContext } from "../ui/useGuardedPress";

/** While the session is idle, a press inside this first asks which patient it concerns. */
export function IdleGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isIdle = useAppSelector(selectIsIdle);

  async function chooseSession(): Promise<boolean> {
    const answer = await requestConfirmation({
      icon: "person-add-outline",
      tone: "danger",
      title: t("confirmations.idle.title"),
      message: t("confirmations.idle.message"),
      confirmLabel: t("confirmations.idle.confirm"),
      alternativeLabel: t("confirmations.idle.alternative"),
    });
    if (answer !== "cancel") dispatch(answer === "confirm" ? startSession() : resumeIdleSession());
    return answer !== "cancel";
  }

  return (
    <PressConditionContext value={isIdle ? chooseSession : null}>{children}</PressConditionContext>
  );
}
