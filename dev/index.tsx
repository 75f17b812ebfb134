import '@expo/metro-runtime';
import './appControls';
import './panel/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { runControl } from './controls';
import { previewDevice } from './device';
import { emulateFontScale } from './fontScale';
import { ControlDrawer } from './panel/ControlDrawer';
import { PhoneFrame } from './panel/PhoneFrame';

const PHONE_FRAME_MINIMUM_WIDTH = 760;

const isInsideFrame = window.name === 'phone';
const showsPhoneFrame = !isInsideFrame && window.innerWidth >= PHONE_FRAME_MINIMUM_WIDTH;

function Preview() {
  if (showsPhoneFrame) return <PhoneFrame />;
  return (
    <>
      <App device={previewDevice} />
      {!isInsideFrame && <ControlDrawer />}
    </>
  );
}

const storedFontScale = localStorage.getItem('fontScale');
if (storedFontScale) emulateFontScale(Number(storedFontScale));

window.runControl = runControl;
registerRootComponent(Preview);
