export interface Credit {
  work: string;
  by: string;
  /** As the source states it. */
  licence: string;
}

export interface CreditGroup {
  title: string;
  /** What the app owes to these works. */
  use: string;
  credits: Credit[];
}

const credit = (work: string, by: string, licence: string): Credit => ({ work, by, licence });

export const CREDITS: CreditGroup[] = [
  {
    title: 'Speech',
    use: 'The scorer’s model and its native references were computed from these public recordings, or measured on them.',
    credits: [
      credit(
        'Shtooka Project',
        'Betsy Megas (Dvortygirl), Vion Nicolas and Judith Franck',
        'CC BY-SA, CC BY',
      ),
      credit(
        'Wikimedia Commons',
        'Jeuwre, Kampy, Vealhurl, Wodencafe, Commander Keane, Back ache and many other contributors',
        'CC BY-SA, CC BY, CC0, public domain',
      ),
      credit('Japanese vocabulary audio', 'Tofugu and WaniKani', 'CC BY-SA 4.0'),
      credit('Common Voice', 'Mozilla and its contributors', 'CC0'),
      credit('LibriSpeech', 'Panayotov et al.', 'CC BY 4.0'),
      credit('Speech Commands', 'Pete Warden', 'CC BY 4.0'),
      credit('speechocean762', 'Zhang et al., with its learners and expert raters', 'Apache 2.0'),
      credit('Modified Rhyme Test', 'NIST PSCR and NTIA/ITS', 'Public domain'),
      credit(
        'Asterisk prompts',
        'Allison Smith and June Wallack (Digium), Ryoko Sonoda (QLOOG)',
        'CC BY-SA 3.0',
      ),
      credit('Art4Apps words', 'Art4Apps', 'CC BY-SA'),
      credit('Artikulate', 'KDE contributors', 'CC BY-SA 3.0'),
      credit('EmoDB', 'Burkhardt et al.', 'CC0'),
      credit('Kerstin’s voice', 'Kerstin and Rhasspy', 'CC0'),
      credit('GCompris', 'Zohra Coudoin, Claudia Charruau and Martin Herweg', 'GPL 3.0 or later'),
      credit('KLettres, Tux Paint, Childsplay', 'Their contributors', 'GPL 2.0 or later, GPL 2.0, GPL 3.0'),
      credit('AMIS and sipX prompts', 'The DAISY for All project and SIPfoundry', 'LGPL'),
      credit('Kokoro-82M, for synthetic training voices', 'hexgrad', 'Apache 2.0'),
    ],
  },
  {
    title: 'Noise and rooms',
    use: 'These taught the scorer to listen through noise, and to tell speech from other sounds.',
    credits: [
      credit('ESC-10', 'Karol Piczak and Freesound contributors', 'CC BY 3.0'),
      credit(
        'Blanket’s sounds',
        'gezortenplotz, alex36917, Digifish music, SDLx, Luftrum, Omegatron, Jorge Stolfi and others',
        'CC BY, CC BY-SA, CC0, public domain',
      ),
      credit(
        'Samples, silences and rooms',
        'Sonic Pi, PICO-tinyML-benchmark and Reverb.js',
        'Their own terms',
      ),
    ],
  },
  {
    title: 'Dictionaries',
    use: 'Transcriptions, accents and readings come from these. What derives from Wiktionary and EDICT is shared under CC BY-SA. Descriptions and tips were written by a language model.',
    credits: [
      credit('CMU Pronouncing Dictionary', 'Carnegie Mellon University', 'BSD-style'),
      credit('Wiktionary', 'Its contributors, through WikiPron', 'CC BY-SA'),
      credit('UniDic', 'The UniDic Consortium', 'BSD'),
      credit('EDICT', 'The Electronic Dictionary Research and Development Group', 'CC BY-SA'),
    ],
  },
  {
    title: 'Type',
    use: 'Both faces are cut down to the characters that the app shows, and renamed.',
    credits: [
      credit('Charis SIL', 'SIL International', 'SIL Open Font License 1.1'),
      credit('Shippori Mincho', 'The Shippori Mincho Project Authors', 'SIL Open Font License 1.1'),
    ],
  },
];
