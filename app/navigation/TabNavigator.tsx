import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components/ui/Icon";
import { useAppearance } from "../../src/ui/appearance";
import { getFontFamily } from "../../src/ui/fontFamily";
import { DrugsScreen } from "../tabs/DrugsScreen";
import { HistoryScreen } from "../tabs/HistoryScreen";
import { HomeScreen } from "../tabs/HomeScreen";
import { ProtocolsScreen } from "../tabs/ProtocolsScreen";
import { SettingsScreen } from "../tabs/SettingsScreen";
import { usePreloadLiveSession } from "./preloading";
import type { TabRoutes } from "./routes";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "Home", getComponent: () => HomeScreen, labelKey: "home", icon: "home" },
  {
    name: "Protocols",
    getComponent: () => ProtocolsScreen,
    labelKey: "protocols",
    icon: "git-network",
  },
  { name: "Drugs", getComponent: () => DrugsScreen, labelKey: "drugs", icon: "medkit" },
  { name: "History", getComponent: () => HistoryScreen, labelKey: "history", icon: "time" },
  { name: "Settings", getComponent: () => SettingsScreen, labelKey: "settings", icon: "settings" },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { theme, windowScale } = useAppearance();
  const insets = useSafeAreaInsets();
  usePreloadLiveSession();
  const renderBlur = (): ReactElement => (
    <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />
  );

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.tones.primary.text,
        tabBarInactiveTintColor: theme.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarBackground: Platform.OS === "ios" ? renderBlur : undefined,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: getFontFamily("semibold", t("common.tabs.home")),
          fontSize: 12 * windowScale,
          fontWeight: "normal",
          lineHeight: 16 * windowScale,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT * Math.max(windowScale, 1) + insets.bottom,
          position: "absolute",
        },
      }}
    >
      {TABS.map(({ name, getComponent, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
