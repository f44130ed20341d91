export const recording = {
  pauseRecording: 'Pause recording',
  resumeRecording: 'Resume recording',
  stopRecording: 'Stop and save recording',
  status: { recording: 'Recording', paused: 'Paused', saving: 'Saving…' },
  returnToNote: 'Return to the recording in {{title}}',
  saved: 'Recording saved',
  empty: 'Nothing was recorded',
  recovered: 'Recovered a recording in “{{title}}”',
  openSettings: 'Open Settings',
  notNow: 'Not now',
  outcomes: {
    permissionDenied: {
      title: 'Microphone access is off',
      message:
        'Galpi needs the microphone to record while you write. Turn on Microphone for Galpi in Settings, then try again.',
    },
    storageFull: {
      title: 'Not enough storage',
      message: 'This device is too full to record. Free up some space, then try again.',
    },
    startFailed: {
      title: 'Couldn’t start recording',
      message: 'A call or another app may be using the microphone. Try again when it has finished.',
    },
    interrupted: {
      title: 'Recording stopped and saved',
      message:
        'A call or another app interrupted the recording. Everything up to that moment is saved with your note.',
    },
    stoppedForStorage: {
      title: 'Storage is almost full',
      message:
        'Galpi stopped recording and saved everything so far. Free up some space before you record again.',
    },
    saveFailed: {
      title: 'Recording not saved yet',
      message:
        'The audio is kept on this device, but Galpi couldn’t add it to your vault. Check that there is free space, then try again from the note.',
    },
  },
  unsaved: { review: 'Review', export: 'Export audio', discard: 'Discard' },
  discardTitle: 'Discard this recording?',
  discardMessage: 'This is the only copy. It won’t go to the Trash.',

  player: {
    label: 'Recording player',
    play: 'Play recording',
    pause: 'Pause playback',
    position: 'Playback position',
    positionValue: '{{elapsed}} of {{duration}}',
    skipBack: 'Back {{seconds}} seconds',
    skipForward: 'Forward {{seconds}} seconds',
    speed: 'Playback speed, {{rate}}×',
    loading: 'Loading audio…',
    downloadFailed: 'Couldn’t download. Check your connection and press play.',
    unplayable: 'This audio file can’t be played.',
    unavailableWhileRecording: 'Stop recording to play audio',
    stampHint: 'Tap a line to play, again to edit',
    ordinal: 'Recording {{ordinal}} of {{total}}',
  },
  alreadyRecording: 'You’re recording in another note. Stop that recording first.',

  list: {
    title: 'Recordings',
    emptyTitle: 'No recordings yet',
    emptyMessage: 'Record while you write, then tap a line to hear that moment.',
    record: 'New recording',
    stampCount_one: '{{count, number}} timed line',
    stampCount_other: '{{count, number}} timed lines',
    options: 'Options for {{name}}',
    share: 'Share audio',
    shareFailed: 'Couldn’t get the audio. Check your connection.',
    trash: 'Move to Trash',
    trashed: 'Recording moved to Trash',
  },

  transcript: {
    title: 'Transcript',
    playFrom: 'Plays from {{time}}',
    edit: 'Edit transcript',
    transcribe: 'Transcribe',
    transcribeAgain: 'Transcribe again',
    transcribeAgainHint: 'Replaces the transcript, using the language chosen in Settings',
    noneTitle: 'No transcript yet',
    noneMessage: 'Galpi turns speech into searchable text on this device.',
    unreadable: 'This transcript is too large or isn’t UTF-8 text, so it can’t be shown here.',
    waiting: 'Waiting to transcribe',
    progress: 'Transcribing… {{percentage}}%',
    progressMessage: 'This happens on your device. You can keep writing in the meantime.',
    unavailable: 'Transcript unavailable',
    failures: {
      permissionDenied:
        'Your recording is kept. Turn on Speech Recognition and Microphone for Galpi in Settings, then retry.',
      unsupportedLanguage:
        'Your recording is kept, but this device can’t transcribe the chosen language by itself. Turn on Dictation for it in the keyboard settings, or choose another language in Galpi.',
      recognitionFailed: 'Your recording is kept. Transcription stopped before it finished.',
      noSpeech: 'No speech was found. Check the transcription language in Galpi’s settings.',
      downloadFailed: 'The audio isn’t on this device. Check your connection, then retry.',
    },
  },
};
