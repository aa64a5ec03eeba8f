import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, type PressableProps } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { haptic, loadModel, loadReferences, microphone } from '@/device';
import { TakeAnalyser, type LanguageCode, type ReferenceBank, type Take } from '@/scoring';
import { IDLE, Recorder, type RecorderState } from './recorder';

/** A little longer than a buffer, so that the meter never stands still between two. */
const LEVEL_EASING_MS = 70;
/** A thumb that drifts while its owner speaks is still holding. */
const HOLD_SLACK = 200;

export interface RecorderOptions {
  language: LanguageCode;
  onTake(take: Take, references: ReferenceBank): void;
}

export interface RecorderControls extends RecorderState {
  /** 0–1. */
  level: SharedValue<number>;
  /** Hold, tap, keyboard and screen reader, for the record button's Pressable. */
  buttonProps: Pick<
    PressableProps,
    'onPressIn' | 'onPressOut' | 'onPress' | 'pressRetentionOffset' | 'cancelable'
  >;
  buttonLabel: string;
  /** Begins a take that needs no holding. */
  start(): void;
  cancel(): void;
}

/** Records takes for the screen in view, and closes the microphone when the learner leaves it or the app. */
export function useRecorder({ language, onTake }: RecorderOptions): RecorderControls {
  const [state, setState] = useState(IDLE);
  const level = useSharedValue(0);
  const recorder = useRef<Recorder>(null);
  const latestOnTake = useRef(onTake);
  useEffect(() => {
    latestOnTake.current = onTake;
  });

  useFocusEffect(
    useCallback(() => {
      let references: ReferenceBank;
      const loadScorer = (): ReturnType<typeof loadModel> =>
        loadReferences(language)
          .andTee((bank) => (references = bank))
          .andThen(loadModel);
      // Ahead of the first press, which then waits for nothing.
      void loadScorer();

      const current = new Recorder({
        microphone,
        createAnalyser: async () => loadScorer().map((model) => new TakeAnalyser(model, language)),
        onLevel: (value) => level.set(withTiming(value, { duration: LEVEL_EASING_MS })),
        onState: setState,
        onTake: (take) => latestOnTake.current(take, references),
      });
      recorder.current = current;
      const appState = AppState.addEventListener('change', (next) => {
        if (next !== 'active') current.interrupt();
      });
      return () => {
        appState.remove();
        current.cancel();
        recorder.current = null;
      };
    }, [language, level]),
  );

  useEffect(() => {
    if (state.phase === 'listening') haptic('cue');
  }, [state.phase]);

  return {
    ...state,
    level,
    buttonProps: {
      // The events' own times, since a busy thread would make a tap look like a hold.
      onPressIn: (event) => recorder.current?.pressIn(event.timeStamp),
      onPressOut: (event) => recorder.current?.pressOut(event.timeStamp),
      onPress: () => recorder.current?.press(),
      pressRetentionOffset: HOLD_SLACK,
      cancelable: false,
    },
    buttonLabel: state.phase === 'idle' ? 'Record' : 'Stop recording',
    start: useCallback(() => recorder.current?.start('tap'), []),
    cancel: useCallback(() => recorder.current?.cancel(), []),
  };
}
