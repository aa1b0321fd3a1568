# Needs a release build, a phone set to English and a store test account without a subscription.
appId: app.squadsheet
name: Sandbox purchase unlocks a fourth squad
---
- launchApp:
    clearState: true
- repeat:
    times: 3
    commands:
      - tapOn: New squad
      - tapOn: Create squad
      - tapOn: Back
- assertVisible: 'Go Pro.*'
- tapOn: New squad
- extendedWaitUntil:
    visible: 'Annual.*'
    timeout: 30000
- scrollUntilVisible:
    element: Purchase
- tapOn: Purchase
# This is the store's own sheet. If it asks for a password or biometrics, confirm on the phone.
- tapOn: Subscribe
- tapOn:
    text: OK
    optional: true
- extendedWaitUntil:
    visible: Create squad
    timeout: 120000
- tapOn: Create squad
- tapOn: Back
- scrollUntilVisible:
    element: 'Squad 4.*'
- assertNotVisible: 'Go Pro.*'
