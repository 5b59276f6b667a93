# At each step the app takes the first question whose options cover every remaining type.
# `type_ids` lists each type that a beginner could fairly describe that way, likeliest first.

- id: kind
  step: 1
  prompt: Is it a cloud or a trick of the light?
  options:
    - label: A cloud
      description: Anything from fog to high wisps
      image_type_id: cumulus
      next_filter:
        type_ids:
          [cumulus, stratocumulus, stratus, altocumulus, altostratus, nimbostratus, cirrus,
           cirrocumulus, cirrostratus, cumulonimbus, congestus, castellanus, floccus, lenticularis,
           uncinus, fibratus, volutus, undulatus, radiatus, lacunosus, duplicatus, incus, mamma,
           virga, arcus, tuba, asperitas, fluctus, cavum, murus, pileus, velum, pannus, contrail,
           distrail, fog, cap-cloud, banner-cloud, flammagenitus, horseshoe-vortex, nacreous,
           noctilucent, iridescence, circumhorizon-arc, sundog]
    - label: An optical effect
      description: A bow, ring, beam or glow
      image_type_id: rainbow
      next_filter:
        type_ids:
          [rainbow, crepuscular-rays, 22-degree-halo, sundog, belt-of-venus, iridescence, corona,
           sun-pillar, circumzenithal-arc, upper-tangent-arc, anticrepuscular-rays,
           circumhorizon-arc, parhelic-circle, fogbow, glory, subsun, nacreous, noctilucent]

- id: sun-position
  step: 2
  prompt: Where is it, compared with the sun?
  hint: Hide the sun behind something solid first. At night, measure from the moon.
  options:
    - label: Around or beside it
      description: Within about a spread hand
      image_type_id: 22-degree-halo
      next_filter:
        type_ids:
          [22-degree-halo, sundog, crepuscular-rays, corona, iridescence, sun-pillar,
           upper-tangent-arc, parhelic-circle, nacreous]
    - label: Well away from it
      description: Two hands or more above, below or along
      image_type_id: circumzenithal-arc
      next_filter:
        type_ids:
          [circumzenithal-arc, circumhorizon-arc, parhelic-circle, iridescence, sundog,
           crepuscular-rays, nacreous]
    - label: Opposite it
      description: The sun is behind you
      image_type_id: rainbow
      next_filter:
        type_ids: [rainbow, belt-of-venus, anticrepuscular-rays, fogbow, glory, parhelic-circle]
    - label: Below you
      description: Seen from a plane or a peak
      image_type_id: glory
      next_filter:
        type_ids: [glory, subsun, fogbow, rainbow, sun-pillar]
    - label: The sun is down
      description: At dusk, at dawn or by night
      image_type_id: belt-of-venus
      next_filter:
        type_ids:
          [belt-of-venus, crepuscular-rays, sun-pillar, anticrepuscular-rays, corona,
           22-degree-halo, noctilucent, nacreous, iridescence, sundog, rainbow]

- id: level
  step: 2
  prompt: How high is it?
  hint: Hold out your arm and measure one lump of cloud, well above the horizon. For a smooth sheet, notice how much it dims the sun, without staring.
  options:
    - label: Low
      description: Lumps over three fingers wide, or a sheet near the hills
      image_type_id: stratocumulus
      next_filter:
        type_ids:
          [cumulus, stratocumulus, stratus, congestus, cumulonimbus, nimbostratus, fog, pannus,
           undulatus, radiatus, virga, lenticularis, castellanus, floccus, duplicatus, arcus, mamma,
           pileus, velum, cap-cloud, incus, asperitas, volutus, murus, tuba, fluctus, banner-cloud,
           flammagenitus, horseshoe-vortex, lacunosus, cavum, distrail, rainbow, crepuscular-rays,
           belt-of-venus, sun-pillar, anticrepuscular-rays, fogbow, glory, subsun,
           circumhorizon-arc, altostratus, iridescence, noctilucent]
    - label: Middle
      description: Lumps one to three fingers wide, or a blurred sun
      image_type_id: altocumulus
      next_filter:
        type_ids:
          [altocumulus, altostratus, nimbostratus, stratocumulus, undulatus, radiatus, virga,
           lenticularis, castellanus, floccus, duplicatus, congestus, cumulonimbus, mamma, pileus,
           velum, cap-cloud, distrail, incus, cavum, asperitas, lacunosus, fluctus, volutus,
           banner-cloud, flammagenitus, horseshoe-vortex, corona, iridescence, rainbow,
           crepuscular-rays, anticrepuscular-rays, sun-pillar, glory, cumulus, cirrostratus]
    - label: High
      description: Tiny grains, fine wisps or a milky veil
      image_type_id: cirrus
      next_filter:
        type_ids:
          [cirrus, cirrostratus, cirrocumulus, contrail, uncinus, fibratus, altocumulus,
           altostratus, undulatus, radiatus, virga, incus, cumulonimbus, congestus, lenticularis,
           castellanus, floccus, duplicatus, mamma, pileus, velum, distrail, cap-cloud,
           banner-cloud, cavum, lacunosus, fluctus, asperitas, horseshoe-vortex, noctilucent, nacreous,
           22-degree-halo, sundog, iridescence, corona, circumzenithal-arc, upper-tangent-arc,
           sun-pillar, circumhorizon-arc, parhelic-circle, subsun]

- id: light-form
  step: 3
  prompt: What does it look like?
  options:
    - label: A ring
      description: A circle or a disc, whole or in part
      image_type_id: corona
      next_filter:
        type_ids: [22-degree-halo, corona, glory, parhelic-circle, fogbow, rainbow]
    - label: An arc
      description: A bow, a smile or a pair of wings
      image_type_id: rainbow
      next_filter:
        type_ids:
          [rainbow, circumzenithal-arc, upper-tangent-arc, 22-degree-halo, fogbow,
           circumhorizon-arc, parhelic-circle, belt-of-venus]
    - label: A patch
      description: A bright spot, or a glowing cloud
      image_type_id: sundog
      next_filter:
        type_ids:
          [sundog, iridescence, corona, subsun, circumhorizon-arc, circumzenithal-arc,
           upper-tangent-arc, nacreous, noctilucent]
    - label: Beams
      description: A fan of rays or a single column
      image_type_id: crepuscular-rays
      next_filter:
        type_ids: [crepuscular-rays, sun-pillar, anticrepuscular-rays, subsun]
    - label: A level band
      description: Parallel to the horizon
      image_type_id: circumhorizon-arc
      next_filter:
        type_ids: [belt-of-venus, circumhorizon-arc, parhelic-circle, noctilucent]

- id: shape
  step: 3
  prompt: What shape is it?
  options:
    - label: Heap
      description: Puffs or clumps
      image_type_id: cumulus
      next_filter:
        type_ids:
          [cumulus, altocumulus, stratocumulus, congestus, cumulonimbus, cirrocumulus, castellanus,
           floccus, incus, pileus, velum, mamma, pannus, radiatus, undulatus, flammagenitus]
    - label: Layer
      description: A sheet or veil
      image_type_id: altostratus
      next_filter:
        type_ids:
          [stratocumulus, stratus, altostratus, cirrostratus, nimbostratus, altocumulus, fog,
           undulatus, radiatus, cirrocumulus, fibratus, duplicatus, velum, mamma, distrail,
           asperitas, lacunosus, cavum]
    - label: Wisp
      description: Streaks or hairs
      image_type_id: uncinus
      next_filter:
        type_ids:
          [cirrus, uncinus, fibratus, contrail, virga, pannus, radiatus, cirrostratus, floccus,
           distrail, cavum, fluctus, banner-cloud, horseshoe-vortex, noctilucent, nacreous]
    - label: Feature
      description: Something unusual
      image_type_id: lenticularis
      next_filter:
        type_ids:
          [lenticularis, mamma, undulatus, virga, contrail, radiatus, pannus, incus, arcus, pileus,
           velum, cap-cloud, distrail, cavum, asperitas, fluctus, volutus, murus, tuba, lacunosus,
           banner-cloud, horseshoe-vortex, nacreous, noctilucent, rainbow, crepuscular-rays,
           22-degree-halo, sundog, belt-of-venus, iridescence, corona, sun-pillar,
           circumzenithal-arc, upper-tangent-arc, anticrepuscular-rays, circumhorizon-arc,
           parhelic-circle, fogbow, glory, subsun]

- id: heap-detail
  step: 4
  prompt: What are the heaps like?
  options:
    - label: Separate puffs
      description: With clear sky between them
      image_type_id: cumulus
      next_filter:
        type_ids: [cumulus, altocumulus, congestus, floccus, radiatus]
    - label: Packed together
      description: Many clumps in a sheet or in rows
      image_type_id: altocumulus
      next_filter:
        type_ids: [stratocumulus, altocumulus, cirrocumulus, undulatus, radiatus, mamma]
    - label: Towering
      description: Taller than they are wide
      image_type_id: congestus
      next_filter:
        type_ids: [congestus, cumulonimbus, castellanus, incus, flammagenitus]
    - label: Turrets or tufts
      description: Small, spiky or ragged
      image_type_id: castellanus
      next_filter:
        type_ids: [castellanus, floccus, pannus]
    - label: Topped or veiled
      description: With a cap, a skirt or an anvil
      image_type_id: pileus
      next_filter:
        type_ids: [incus, cumulonimbus, pileus, velum]
    - label: Dark and stormy
      description: Heavy with rain or smoke
      image_type_id: cumulonimbus
      next_filter:
        type_ids: [cumulonimbus, congestus, mamma, pannus, flammagenitus]

- id: layer-detail
  step: 4
  prompt: What is its surface like?
  options:
    - label: Smooth and grey
      description: Dull, misty or raining
      image_type_id: nimbostratus
      next_filter:
        type_ids: [stratus, altostratus, nimbostratus, fog]
    - label: Thin and pale
      description: A veil that light shines through
      image_type_id: cirrostratus
      next_filter:
        type_ids: [cirrostratus, stratus, altostratus, fibratus, fog, velum]
    - label: Lumpy
      description: Clumps, grains or pouches
      image_type_id: stratocumulus
      next_filter:
        type_ids: [stratocumulus, altocumulus, cirrocumulus, mamma]
    - label: Waves or bands
      description: Ripples, rows or swells
      image_type_id: undulatus
      next_filter:
        type_ids: [undulatus, radiatus, altocumulus, stratocumulus, cirrocumulus, asperitas]
    - label: Holed
      description: With gaps cut out of it
      image_type_id: lacunosus
      next_filter:
        type_ids: [cavum, lacunosus, distrail]
    - label: Doubled
      description: One sheet above another
      image_type_id: duplicatus
      next_filter:
        type_ids: [duplicatus, velum]

- id: wisp-detail
  step: 4
  prompt: What are the streaks like?
  options:
    - label: Hair-like
      description: Fine strands, hooks or feathers
      image_type_id: cirrus
      next_filter:
        type_ids: [cirrus, uncinus, fibratus, cirrostratus]
    - label: Ruler-straight
      description: Long lines or bands
      image_type_id: contrail
      next_filter:
        type_ids: [contrail, fibratus, radiatus, distrail]
    - label: Trailing down
      description: Hanging from a cloud or a hole
      image_type_id: virga
      next_filter:
        type_ids: [virga, uncinus, floccus, cavum]
    - label: Torn or curled
      description: Scraps, plumes or curls
      image_type_id: pannus
      next_filter:
        type_ids: [pannus, uncinus, floccus, banner-cloud, fluctus, horseshoe-vortex]
    - label: Glowing at twilight
      description: Bright in a darkening sky
      image_type_id: noctilucent
      next_filter:
        type_ids: [cirrus, noctilucent, nacreous]

- id: feature-detail
  step: 4
  prompt: What stands out?
  options:
    - label: A lens, cap or plume
      description: Alone, on a peak or on a cloud
      image_type_id: lenticularis
      next_filter:
        type_ids: [lenticularis, cap-cloud, pileus, velum, banner-cloud]
    - label: Waves or curls
      description: Ripples, breakers or an arch
      image_type_id: fluctus
      next_filter:
        type_ids: [undulatus, fluctus, asperitas, volutus, horseshoe-vortex]
    - label: Something hanging
      description: Pouches, trails or a funnel
      image_type_id: mamma
      next_filter:
        type_ids: [mamma, virga, pannus, murus, tuba]
    - label: A shelf, roll or anvil
      description: Big, and often near a storm
      image_type_id: arcus
      next_filter:
        type_ids: [arcus, incus, volutus, murus, velum]
    - label: Holes or lines
      description: Cut out of cloud, or ruled on the sky
      image_type_id: cavum
      next_filter:
        type_ids: [cavum, distrail, lacunosus, contrail, radiatus]
    - label: Colours or light
      description: Pearly, glowing or rainbow-like
      image_type_id: iridescence
      next_filter:
        type_ids:
          [iridescence, nacreous, noctilucent, rainbow, crepuscular-rays, 22-degree-halo, sundog,
           belt-of-venus, corona, sun-pillar, circumzenithal-arc, upper-tangent-arc,
           anticrepuscular-rays, circumhorizon-arc, parhelic-circle, fogbow, glory, subsun]
