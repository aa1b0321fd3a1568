# Needs a phone set to English and a reachable backend.
appId: app.squadsheet
name: Real club to shared image
---
- launchApp:
    clearState: true
- tapOn: New squad
- extendedWaitUntil:
    visible: All competitions
    timeout: 60000
- tapOn: All competitions
- tapOn: 'Süper Lig,.*'
- scrollUntilVisible:
    element: 'Galatasaray,.*'
- tapOn: 'Galatasaray,.*'
- tapOn: Create squad
- assertVisible: 'Striker, Victor Osimhen.*'
- tapOn: 'Striker, Victor Osimhen.*'
- scrollUntilVisible:
    element: Move to…
- tapOn: Move to…
- tapOn: 'Goalkeeper,.*'
- assertVisible: 'Goalkeeper, Victor Osimhen.*'
- tapOn: Foreign rule
- tapOn: Use the 2026-27 rule
- tapOn: Done
- assertVisible: '.*Foreign players: \d+ of 10.*'
- tapOn: Share
- tapOn: Save to Photos
- tapOn:
    text: Allow
    optional: true
- stopApp
- launchApp
- assertVisible: 'Galatasaray.*'
