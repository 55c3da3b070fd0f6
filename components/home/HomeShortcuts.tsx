import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getStartPosition } from "../../src/protocols/protocolPosition";
import { useSurfaceStyles } from "../ui/Card";
import { Grid } from "../ui/Grid";
import type { IconName } from "../ui/Icon";
import { ItemLayout } from "../ui/ItemLayout";
import { Touchable } from "../ui/Touchable";

export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Grid columnCount={2}>
      <Shortcut
        icon="body-outline"
        title={t("protocols.names.assessment")}
        onPress={() =>
          navigation.navigate("Protocol", { position: getStartPosition("assessment") })
        }
      />
      <Shortcut
        icon="git-network-outline"
        title={t("common.tabs.protocols")}
        onPress={() => navigation.navigate("Tabs", { screen: "Protocols" })}
      />
      <Shortcut
        icon="medkit-outline"
        title={t("common.tabs.drugs")}
        onPress={() => navigation.navigate("Tabs", { screen: "Drugs" })}
      />
      <Shortcut
        icon="time-outline"
        title={t("common.tabs.history")}
        onPress={() => navigation.navigate("Tabs", { screen: "History" })}
      />
    </Grid>
  );
}

function Shortcut({
  onPress,
  ...layout
}: {
  icon: IconName;
  title: string;
  onPress: () => void;
}): ReactElement {
  const surfaces = useSurfaceStyles();
  return (
    <Touchable style={[surfaces.tile, { paddingRight: 0 }]} onPress={onPress}>
      <ItemLayout {...layout} />
    </Touchable>
  );
}
