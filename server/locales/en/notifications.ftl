scan-title = Your { $itemName } tag was scanned
scan-title-with-location = Your { $itemName } tag was scanned with location
scan-body-without-message = Open Revoir to see the scan and write to the finder.
alert-email-message = The finder wrote:
alert-email-footer =
    Open Revoir to see the scan and write to the finder. Replies to this email do not reach them.
    You can turn these emails off in the app’s Settings.
