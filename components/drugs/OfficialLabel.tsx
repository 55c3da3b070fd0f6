import pTimeout from "p-timeout";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LABEL_TIMEOUT_MS } from "../../src/drugs/drugs";
import { useServices } from "../../src/services/ServicesContext";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useAnnouncement } from "../ui/useAnnouncement";

type Lookup =
  { status: "idle" | "loading" | "unavailable" } | { status: "loaded"; summary: string };

/** Fetches a label summary once per tap. Nothing is retried or stored. */
export function OfficialLabel({ labelSearchName }: { labelSearchName: string }): ReactElement {
  const { t } = useTranslation();
  const { labelSource } = useServices();
  const [lookup, setLookup] = useState<Lookup>({ status: "idle" });
  useAnnouncement(lookup.status === "unavailable" ? t("drugs.labelUnavailable") : null);

  async function fetchLabel(): Promise<void> {
    if (lookup.status === "loading") return;
    setLookup({ status: "loading" });
    try {
      const summary = await pTimeout(labelSource.getLabelSummary(labelSearchName), {
        milliseconds: LABEL_TIMEOUT_MS,
      });
      setLookup({ status: "loaded", summary });
    } catch {
      setLookup({ status: "unavailable" });
    }
  }

  if (lookup.status === "loaded") {
    return (
      <Card>
        <AppText variant="heading" role="heading">
          {t("drugs.labelTitle")}
        </AppText>
        <AppText variant="detail">{lookup.summary}</AppText>
      </Card>
    );
  }
  // The message takes the button's position, so it is in view even at the end of the scroll.
  return (
    <>
      {lookup.status === "unavailable" && (
        <Banner tone="neutral" icon="cloud-offline-outline" title={t("drugs.labelUnavailable")} />
      )}
      <Button
        label={t("drugs.viewLabel")}
        icon="document-text-outline"
        tone="neutral"
        variant="outlined"
        isBusy={lookup.status === "loading"}
        onPress={fetchLabel}
      />
    </>
  );
}
