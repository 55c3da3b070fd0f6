import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeInappropriateShocks } from "../../src/format/describeScore";
import type { SessionEvent } from "../../src/record/sessionEvent";
import { Banner } from "../ui/Banner";

export function ShockWarning({ events }: { events: SessionEvent[] }): ReactElement | null {
  const { t } = useTranslation();
  const warning = describeInappropriateShocks(events, t);
  return warning === null ? null : <Banner tone="danger" icon="flash" title={warning} />;
}
