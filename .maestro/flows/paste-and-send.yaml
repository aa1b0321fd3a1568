# Needs a phone set to English and a reachable backend. It ends on the system's share sheet.
appId: app.squadsheet
name: Pasted list to sent message
---
- runFlow: main-job.yaml
- tapOn: Paste a list or a squad
- tapOn: Names or a squad code
- inputText: David Raya, William Saliba, Declan Rice, Bukayo Saka
- tapOn: Check the list
- tapOn: Use 4 players
- assertVisible: 'Goalkeeper, David Raya.*'
- tapOn: Share
- tapOn: Send to a friend
- tapOn: Send message
- takeScreenshot: text-share-sheet
