import { useEffect } from "react";
import { runBestEffort } from "../../src/services/runBestEffort";
import { useServices } from "../../src/services/ServicesContext";

/** Has a screen reader speak `text` whenever it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const services = useServices();
  useEffect(() => {
    if (text !== null) runBestEffort(services, () => services.accessibility.announceText(text));
  }, [services, text]);
}
