import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { AxesScreen } from './features/calibrate/AxesScreen';
import { TitlesScreen } from './features/calibrate/TitlesScreen';
import { DigitizeScreen } from './features/digitize/DigitizeScreen';
import { LabelsScreen } from './features/digitize/LabelsScreen';
import { AlignScreen } from './features/prepare/AlignScreen';
import { CropScreen } from './features/prepare/CropScreen';
import { ProjectsScreen } from './features/projects/ProjectsScreen';
import { ResultsScreen } from './features/results/ResultsScreen';
import { SourceScreen } from './features/source/SourceScreen';
import { selectCurrentStep } from './features/workspace/selectors';
import { STEPS, STEP_TITLES } from './features/workspace/steps';

const Stack = createNativeStackNavigator();

const SCREENS_BY_STEP = {
  [STEPS.source]: SourceScreen,
  [STEPS.crop]: CropScreen,
  [STEPS.align]: AlignScreen,
  [STEPS.fineCrop]: CropScreen,
  [STEPS.axes]: AxesScreen,
  [STEPS.titles]: TitlesScreen,
  [STEPS.digitize]: DigitizeScreen,
  [STEPS.labels]: LabelsScreen,
  [STEPS.results]: ResultsScreen,
};

// Swipe-back is off: on iOS it would take over drags on a canvas or a slider.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false, animation: 'fade' };

/** The stack holds only the current step's screen, so no hidden step keeps a full-size image. */
export function Navigator({ theme }) {
  const step = useSelector(selectCurrentStep);
  const CurrentScreen = SCREENS_BY_STEP[step] ?? ProjectsScreen;
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={step ? STEP_TITLES[step - 1] : 'Curvelift'}>
          {() => <CurrentScreen step={step} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
