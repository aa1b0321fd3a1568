# Needs a phone set to English and a reachable backend.
appId: app.squadsheet
name: Depth chart and transfer plan
---
- runFlow: main-job.yaml
- tapOn: 'Galatasaray.*'
- tapOn: Whole squad
- tapOn: Depth
- tapOn: Suggest backups
- assertVisible: '.*\d+ backups added.*'
- tapOn: Back
- tapOn:
    id: transfer-chip
- tapOn: Sell or loan
- scrollUntilVisible:
    element: Sell Mauro Icardi
- tapOn: Sell Mauro Icardi
- tapOn: Add to the plan
- tapOn: Sign a player
- tapOn: Name, club or nation
- inputText: halaand
- pressKey: Enter
- tapOn: 'Erling Haaland,.*'
- tapOn:
    text: Done
    optional: true
- assertVisible: Net spend
- tapOn: Share plan
- tapOn: Save to Photos
- assertVisible: Saved to Photos
