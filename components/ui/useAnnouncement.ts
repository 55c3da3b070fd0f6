import { createContext, useContext, useEffect } from "react";
import { runBestEffort } from "../../src/services/runBestEffort";
import { useServices } from "../../src/services/ServicesContext";

export const IsAnnouncingContext = createContext(true);

/** Has a screen reader speak `text` whenever it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const services = useServices();
  const isAnnouncing = useContext(IsAnnouncingContext);
  useEffect(() => {
    if (isAnnouncing && text !== null)
      runBestEffort(services, () => services.accessibility.announceText(text));
  }, [services, isAnnouncing, text]);
}
