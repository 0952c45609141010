import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {AnnotationErrorDialog} from '../components/records/AnnotationError';
import {useDraftEditor} from '../contexts/EditorContext';
import {useSettings} from '../contexts/SettingsContext';
import {useTheme} from '../contexts/ThemeContext';
import {AboutScreen} from '../screens/about/AboutScreen';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {CoherenceLiveScreen} from '../screens/coherenceLive/CoherenceLiveScreen';
import {ExportScreen} from '../screens/export/ExportScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {RecordDetailScreen} from '../screens/history/RecordDetailScreen';
import {MeasureScreen} from '../screens/measure/MeasureScreen';
import {NoticeScreen} from '../screens/NoticeScreen';
import {ResonanceFinderScreen} from '../screens/resonance/ResonanceFinderScreen';
import {ResonanceSweepScreen} from '../screens/resonance/ResonanceSweepScreen';
import {ResultScreen} from '../screens/result/ResultScreen';
import {SensorScreen} from '../screens/sensor/SensorScreen';
import {SessionPlayerScreen} from '../screens/session/SessionPlayerScreen';
import {SessionSummaryScreen} from '../screens/session/SessionSummaryScreen';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DRAFT_NAVIGATION_STATE = {routes: [{name: 'Tabs'}, {name: 'Result'}]};

// These routes report a failed annotation write in their own footer.
const ANNOTATION_ROUTE_NAMES = ['SessionSummary', 'RecordDetail'];

function renderStackLayout({
  state,
  children,
}: PropsWithChildren<{state: NavigationState}>) {
  const {name} = state.routes[state.index];
  return (
    <>
      {children}
      {!ANNOTATION_ROUTE_NAMES.includes(name) && <AnnotationErrorDialog />}
    </>
  );
}

export function RootNavigator() {
  const hasDraft = useDraftEditor().getState().value !== null;
  const {isDark} = useTheme();
  const {noticeAcked} = useSettings().settings;
  if (!noticeAcked) {
    return <NoticeScreen />;
  }

  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={hasDraft ? DRAFT_NAVIGATION_STATE : undefined}>
      <Stack.Navigator
        layout={renderStackLayout}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SessionPlayer" component={SessionPlayerScreen} />
        <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
        <Stack.Screen name="Sensor" component={SensorScreen} />
        <Stack.Screen name="Measure" component={MeasureScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="CoherenceLive" component={CoherenceLiveScreen} />
        <Stack.Screen
          name="ResonanceFinder"
          component={ResonanceFinderScreen}
        />
        <Stack.Screen name="ResonanceSweep" component={ResonanceSweepScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
