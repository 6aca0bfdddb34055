// Loading this file only registers things: Android's widget runs the same bundle with no screen.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useState } from 'react';
import { Platform } from 'react-native';
import { createPhoneDevice } from '@/native/adapters/phone-device';
import { registerAndroidWidget } from '@/native/adapters/widget/android-widget';
import { Root } from './app/root';

function PhoneRoot() {
  const [device] = useState(createPhoneDevice);
  return createElement(Root, { device });
}

void preventAutoHideAsync();
registerRootComponent(PhoneRoot);
if (Platform.OS === 'android') registerAndroidWidget();
