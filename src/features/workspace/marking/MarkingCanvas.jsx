import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { getToggleProps } from '../../../components/getToggleProps';
import { selectSettings, updateSettings } from '../settingsSlice';
import { StepCanvas } from '../step/StepCanvas';

function SettingButton({ settingName, ...buttonProps }) {
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];
  return (
    <IconButton
      variant={isOn ? 'canvasActive' : 'canvas'}
      onPress={() => dispatch(updateSettings({ [settingName]: !isOn }))}
      {...getToggleProps(isOn)}
      {...buttonProps}
    />
  );
}

const BUTTONS = (
  <>
    <SettingButton settingName="isSnapEnabled" icon="magnet" label="Snap" />
    <SettingButton settingName="isLoupeEnabled" icon="magnify" label="Loupe" />
  </>
);

/** The canvas of steps 5 to 7, with the Snap and Loupe switches. */
export function MarkingCanvas(props) {
  const { isLoupeEnabled } = useSelector(selectSettings);
  return <StepCanvas hasLoupe={isLoupeEnabled} buttons={BUTTONS} {...props} />;
}
