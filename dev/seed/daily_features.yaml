# The seed repeats these in turn. The quotations are in the public domain.
- type_id: lenticularis
  photographer_name: Tomás Rivera
  caption: >-
    **Lenticularis** forms at the crest of a wave that a mountain sets up in the wind. Droplets form
    at one edge and evaporate at the other, so the cloud seems to stand still in a gale.
  quote_text: "I am the daughter of Earth and Water,\nAnd the nursling of the Sky"
  quote_source: Percy Bysshe Shelley, The Cloud
  art_title: Wave Clouds at Evening
- type_id: cumulus
  photographer_name: Aiko Tanaka
  caption: >-
    Each **cumulus** marks the top of a column of warm, rising air. The flat bases all lie at one
    height: the level at which that air has cooled enough for its moisture to condense.
  quote_text: "I wandered lonely as a cloud\nThat floats on high o’er vales and hills"
  quote_source: William Wordsworth, I Wandered Lonely as a Cloud
  art_title: Fair Weather
- type_id: rainbow
  photographer_name: Elin Pryce
  caption: >-
    A **rainbow** is centred on the shadow of your own head. Sunlight bends on entering each raindrop,
    reflects once inside and comes back about 42 degrees from that shadow, with red on the outside.
  quote_text: "My heart leaps up when I behold\nA rainbow in the sky"
  quote_source: William Wordsworth, My Heart Leaps Up
  art_title: After the Shower
- type_id: altocumulus
  photographer_name: Noor Haddad
  caption: >-
    The cloudlets of **altocumulus** are one to three fingers wide at arm’s length, and shaded on one
    side. The gaps between them are where the air is gently sinking.
  quote_text: "Glory be to God for dappled things –\nFor skies of couple-colour as a brinded cow"
  quote_source: Gerard Manley Hopkins, Pied Beauty
  art_title: Mackerel Sky
- type_id: cumulonimbus
  photographer_name: Kwame Mensah
  caption: >-
    A **cumulonimbus** climbs until it meets air too stable to rise through, then spreads sideways.
    The soft, fibrous top shows that its droplets have frozen.
  quote_text: Sometime we see a cloud that’s dragonish
  quote_source: William Shakespeare, Antony and Cleopatra
  art_title: The Anvil
- type_id: cirrus
  photographer_name: Elin Pryce
  caption: >-
    **Cirrus** is falling ice. The crystals drop through winds of different speeds, which draw them
    out into streaks. When the streaks thicken and spread, a front is often on its way.
  quote_text: The sky is the daily bread of the eyes.
  quote_source: Ralph Waldo Emerson, Journals
  art_title: Mares’ Tails
- type_id: crepuscular-rays
  photographer_name: Isla Murray
  caption: >-
    **Crepuscular rays** are parallel. They seem to fan out from the sun for the same reason that
    railway lines seem to meet, and haze in the air makes them visible.
  quote_text: "While barred clouds bloom the soft-dying day,\nAnd touch the stubble-plains with rosy hue"
  quote_source: John Keats, To Autumn
  art_title: Light through a Gap
- type_id: stratocumulus
  photographer_name: Dara Nolan
  caption: >-
    **Stratocumulus** covers more of the Earth than any other cloud. Warmer air above acts as a lid,
    so rising clumps flatten and join into a low, lumpy sheet.
  quote_text: The sky is low, the clouds are mean
  quote_source: Emily Dickinson, Beclouded
  art_title: Low Ceiling
- type_id: mamma
  photographer_name: Isla Murray
  caption: >-
    **Mamma** are pouches of sinking cloud, most often seen under a storm’s anvil. A low sun lights
    them from the side and shows their shape best.
  quote_text: Do you see yonder cloud that’s almost in shape of a camel?
  quote_source: William Shakespeare, Hamlet
  art_title: Under the Storm
- type_id: 22-degree-halo
  photographer_name: Maya Lindqvist
  caption: >-
    Six-sided ice crystals bend sunlight by at least 22 degrees, which draws the **22° halo**, with a
    darker sky inside it. Always hide the sun behind something solid before you look.
  quote_text: "But clouds that sail across the sky\nAre prettier far than these."
  quote_source: Christina Rossetti, Sing-Song
  art_title: Ring round the Sun
