import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSettings} from '../contexts/SettingsContext';
import {useTheme} from '../contexts/ThemeContext';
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
import {WellnessNoticeScreen} from '../screens/settings/WellnessNoticeScreen';
import type {ReadingDraft} from '../storage/draftRepository';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({
  initialDraft,
}: {
  initialDraft: ReadingDraft | null;
}) {
  const {isDark} = useTheme();
  const {noticeAcked} = useSettings().settings;
  if (!noticeAcked) {
    return <NoticeScreen />;
  }

  const initialState = initialDraft
    ? {
        routes: [
          {name: 'Tabs'},
          {name: 'Result', params: {draft: initialDraft}},
        ],
      }
    : undefined;
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={initialState}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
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
        <Stack.Screen name="WellnessNotice" component={WellnessNoticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
