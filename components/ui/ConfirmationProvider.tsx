import { createContext, type ReactElement, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useRequiredContext } from "../../src/ui/useRequiredContext";
import {
  type Confirmation,
  type ConfirmationAnswer,
  ConfirmationDialog,
} from "./ConfirmationDialog";
import { Column } from "./Stack";

type RequestConfirmation = (confirmation: Confirmation) => Promise<ConfirmationAnswer>;

interface PendingRequest {
  confirmation: Confirmation;
  resolve: (answer: ConfirmationAnswer) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Shows one confirmation dialog at a time above every screen and sheet. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const requestConfirmation: RequestConfirmation = (confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ confirmation, resolve }));
  };

  function handleAnswer(answer: ConfirmationAnswer): void {
    setRequest(null);
    request?.resolve(answer);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Column grows collapsable={false} aria-hidden={request !== null}>
        {children}
      </Column>
      {request && (
        <ConfirmationDialog confirmation={request.confirmation} onAnswer={handleAnswer} />
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "ConfirmationContext");
}
