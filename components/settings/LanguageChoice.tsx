import type { ReactElement } from "react";
import type { Language } from "../../src/settings/settings";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { SegmentedChoice } from "../ui/SegmentedChoice";

/** Each language is named in itself, so it can be found from the other. */
const OPTIONS: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "zh-Hant", label: "繁體中文" },
];

export function LanguageChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector((state) => state.settings.language);
  return (
    <SegmentedChoice
      testID="language"
      options={OPTIONS}
      value={selectedLanguage}
      onChange={(language) => dispatch(settingsChanged({ language }))}
    />
  );
}
