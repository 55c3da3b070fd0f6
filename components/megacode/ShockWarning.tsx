import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeInappropriateShocks } from "../../src/format/describeScore";
import type { Entries } from "../../src/record/sessionEvent";
import { Banner } from "../ui/Banner";

export function ShockWarning({ entries }: { entries: Entries }): ReactElement | null {
  const { t } = useTranslation();
  const warning = describeInappropriateShocks(entries, t);
  return warning === null ? null : <Banner tone="danger" icon="flash" title={warning} />;
}
