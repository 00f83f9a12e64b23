// Each entry is [days ago, local time, text], newest first.
export const SAMPLE_JOURNALS = [
  {
    name: 'Personal',
    icon: 'heart',
    color: '#D6409F',
    entries: [
      [
        0,
        '07:40',
        'Woke before the alarm and walked to the river. The fog had not lifted yet, and for twenty minutes I did not think about anything I owe anyone.',
      ],
      [
        1,
        '21:15',
        'Called my sister for the first time in a month. We laughed about the camping trip for half an hour. I always feel lighter afterwards, so why do I put it off?',
      ],
      [
        1,
        '08:05',
        'Slept eight hours. Leaving the phone in the kitchen overnight is making a real difference.',
      ],
      [
        2,
        '19:30',
        'Made the lentil soup from memory and it came out right. Cooking slowly with the radio on is the closest thing I have to meditation.',
      ],
      [
        4,
        '18:10',
        'Ran five kilometers without stopping. The last hill still hurts, but I no longer bargain with myself at the bottom of it.',
      ],
      [
        5,
        '22:20',
        'Restless evening. I scrolled for two hours and remember none of it. Tomorrow the phone goes back to the kitchen.',
      ],
      [
        7,
        '10:45',
        'Market, coffee, and a long talk with the neighbor about her tomatoes. Small mornings like this carry me through the week.',
      ],
      [
        8,
        '20:00',
        'Finished the novel. I read the last chapter twice because I did not want to leave those people yet.',
      ],
      [
        11,
        '07:25',
        'Skipped the run because of the rain and felt flat all morning. Even a short walk would have helped.',
      ],
      [
        14,
        '17:50',
        'Cleared out the hall closet and found the old film camera. There is still half a roll in it.',
      ],
      [
        18,
        '21:40',
        'Dinner with friends ran late. I nearly cancelled because I was tired, and it turned out to be the best night of the month.',
      ],
      [
        23,
        '09:10',
        'First run since the autumn. Two kilometers, mostly on pride. I want to reach five by the end of next month.',
      ],
      [
        29,
        '22:05',
        'I keep saying that I have no time, but what I lack is quiet. Going to try ten minutes of it each morning.',
      ],
      [
        34,
        '20:30',
        'Starting this journal to notice what actually makes a day good. My guess is sleep, walking and people.',
      ],
    ],
  },
  {
    name: 'Work',
    icon: 'briefcase',
    color: '#1E7FF0',
    entries: [
      [
        0,
        '09:15',
        'The review went better than I feared. Saying no to the extra project felt awkward for a minute, and then everyone simply moved on. I should remember how small that minute was.',
      ],
      [
        1,
        '17:45',
        'Five meetings and nothing finished. The days I leave most tired are the days I make the least.',
      ],
      [
        1,
        '10:10',
        'Two quiet hours before opening my inbox, and the draft is done. I should protect mornings like this one.',
      ],
      [
        2,
        '16:20',
        'Paired with the new designer on the onboarding flow. Explaining it aloud showed me two steps that we do not need.',
      ],
      [
        3,
        '12:30',
        'The launch moved by a week. I expected to feel disappointed, and mostly I feel relieved. Now there is time to test it properly.',
      ],
      [
        6,
        '18:00',
        'Nervous about the review. I wrote down three things that went well this quarter, and the list kept going to seven.',
      ],
      [
        8,
        '09:40',
        'Blocked the first two hours of every day for focused work. Nobody objected. Nobody even noticed.',
      ],
      [
        9,
        '15:15',
        'A customer call changed my mind about the export feature. They do not want more options. They want to trust the default.',
      ],
      [
        10,
        '17:30',
        'Agreed to another deadline that I knew was too tight. I need a sentence ready for the next time someone asks.',
      ],
      [
        15,
        '11:00',
        'The planning workshop was useful once we closed the laptops. We left with three priorities instead of eleven.',
      ],
      [
        17,
        '16:45',
        'Fixed the reporting bug that has bothered me since spring. It was a time zone, of course.',
      ],
      [
        22,
        '13:20',
        'Took lunch outside instead of at my desk, and the afternoon went twice as fast.',
      ],
      [
        30,
        '17:10',
        'Too many things are half done. This month I want to finish more and start less.',
      ],
    ],
  },
  {
    name: 'Dreams',
    icon: 'moon',
    color: '#6366E8',
    entries: [
      [
        1,
        '06:50',
        'A library where the shelves moved like tides. I was not looking for a book, only waiting for the right aisle to drift past.',
      ],
      [
        6,
        '07:05',
        'Back at school with an exam in a language I had never seen. Somehow I could read it as long as I hummed.',
      ],
      [
        13,
        '06:35',
        'The old apartment had one more room than I remembered, full of plants that someone had been watering for years.',
      ],
      [
        26,
        '07:20',
        'On a night train along the coast. Every station had the same name, and I was in no hurry to get off.',
      ],
    ],
  },
];
