<resources>
    <!-- The briefcase on a 24 by 24 grid, shared by the launcher, launch and notification icons. -->
    <string name="logo_path" translatable="false">M9.75,2.5H14.25A2.25,2.25 0 0 1 16.5,4.75V6H19.5A3,3 0 0 1 22.5,9V11.25H1.5V9A3,3 0 0 1 4.5,6H7.5V4.75A2.25,2.25 0 0 1 9.75,2.5Z M9.75,4A0.75,0.75 0 0 0 9,4.75V6H15V4.75A0.75,0.75 0 0 0 14.25,4Z M1.5,12.75H9V13A1.25,1.25 0 0 0 10.25,14.25H13.75A1.25,1.25 0 0 0 15,13V12.75H22.5V18.5A3,3 0 0 1 19.5,21.5H4.5A3,3 0 0 1 1.5,18.5Z</string>
</resources>
