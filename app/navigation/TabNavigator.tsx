import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components/ui/Icon";
import { useAppearance } from "../../src/ui/appearance";
import { DrugsScreen } from "../tabs/DrugsScreen";
import { HistoryScreen } from "../tabs/HistoryScreen";
import { HomeScreen } from "../tabs/HomeScreen";
import { ProtocolsScreen } from "../tabs/ProtocolsScreen";
import { SettingsScreen } from "../tabs/SettingsScreen";
import type { TabRoutes } from "./routes";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "Home", component: HomeScreen, labelKey: "home", icon: "home" },
  { name: "Protocols", component: ProtocolsScreen, labelKey: "protocols", icon: "git-network" },
  { name: "Drugs", component: DrugsScreen, labelKey: "drugs", icon: "medkit" },
  { name: "History", component: HistoryScreen, labelKey: "history", icon: "time" },
  { name: "Settings", component: SettingsScreen, labelKey: "settings", icon: "settings" },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { theme, fontFamilies } = useAppearance();
  const insets = useSafeAreaInsets();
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
          fontFamily: fontFamilies.semibold,
          fontSize: 12,
          fontWeight: "normal",
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, position: "absolute" },
      }}
    >
      {TABS.map(({ name, component, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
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
